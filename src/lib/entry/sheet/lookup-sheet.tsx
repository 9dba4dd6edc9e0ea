import { type ReactElement, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { BackButtonListener } from "@/src/lib/components/back-button-listener";
import { navigateBack } from "@/src/lib/components/navigate-back";
import { Sheet, type SheetMethods } from "@/src/lib/components/sheet";
import {
  buildLookupRequest,
  type LookupHint,
  type LookupRequest,
} from "@/src/lib/lookup/lookup-request";
import { WordTapContext } from "@/src/lib/lookup/tappable-text";

import { LookupStep } from "./lookup-step";

/** The short entry of a tapped word. A lookup inside the sheet replaces its content. */
export function LookupSheet({ firstRequest }: { firstRequest: LookupRequest }): ReactElement {
  const { t } = useTranslation();
  const sheetRef = useRef<SheetMethods>(null);
  const [laterRequests, setLaterRequests] = useState<LookupRequest[]>([]);
  const request = laterRequests.at(-1) ?? firstRequest;
  const hasHistory = laterRequests.length > 0;

  function lookUpWord(text: string, offset: number, hint?: LookupHint): void {
    setLaterRequests([...laterRequests, buildLookupRequest(text, offset, hint)]);
  }

  function lookUpHeadword(headword: string): void {
    setLaterRequests([...laterRequests, { ...request, headword }]);
  }

  function showPreviousStep(): void {
    setLaterRequests(laterRequests.slice(0, -1));
  }

  // An input on the screen below may have the focus, and its keyboard would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Sheet ref={sheetRef} label={t("entry.sheet.label")} onClose={navigateBack}>
      {hasHistory && <BackButtonListener onPress={showPreviousStep} />}
      <WordTapContext value={lookUpWord}>
        <LookupStep
          key={laterRequests.length}
          request={request}
          onSelectHeadword={lookUpHeadword}
          onBack={hasHistory ? showPreviousStep : undefined}
          onClose={() => sheetRef.current?.close()}
        />
      </WordTapContext>
    </Sheet>
  );
}
