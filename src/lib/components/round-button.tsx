import type { ReactElement } from "react";

import { useColors } from "@/src/lib/theme/theme";

import { IconButton, type IconButtonProps } from "./icon-button";

interface RoundButtonProps extends Omit<IconButtonProps, "color" | "iconSize" | "style"> {
  /** The screen's main action: larger, and filled with the accent. */
  isPrimary?: boolean;
}

export function RoundButton({ isPrimary = false, ...props }: RoundButtonProps): ReactElement {
  const colors = useColors();
  const diameter = isPrimary ? 64 : 56;
  return (
    <IconButton
      color={isPrimary ? "onAccentFill" : "text"}
      iconSize={diameter / 2}
      style={{
        width: diameter,
        height: diameter,
        borderRadius: diameter / 2,
        backgroundColor: isPrimary ? colors.accentFill : colors.surface,
      }}
      {...props}
    />
  );
}
