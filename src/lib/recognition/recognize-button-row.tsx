import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RoundButtonRow } from "@/src/lib/components/round-button-row";

interface RecognizeButtonRowProps {
  isPending: boolean;
  onRecognize: () => void;
  /** The round buttons that edit the input. */
  children: ReactNode;
}

export function RecognizeButtonRow({
  isPending,
  onRecognize,
  children,
}: RecognizeButtonRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RoundButtonRow
      isPending={isPending}
      submitButton={{ icon: "check", label: t("recognition.recognize"), onPress: onRecognize }}
    >
      {children}
    </RoundButtonRow>
  );
}
