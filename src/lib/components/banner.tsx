import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "./button";
import { Card } from "./card";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

interface BannerProps {
  icon: IconName;
  message: string;
  detail?: string;
  tone?: "accent" | "warning" | "error";
  action?: { label: string; onPress: () => void };
}

/** A notice within a screen, with an optional next action. */
export function Banner({
  icon,
  message,
  detail,
  tone = "accent",
  action,
}: BannerProps): ReactElement {
  return (
    <Card aria-live="polite" style={styles.banner}>
      <Icon name={icon} color={tone} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text variant="label">{message}</Text>
          {detail !== undefined && (
            <Text variant="caption" color="secondaryText">
              {detail}
            </Text>
          )}
        </View>
        {action && <Button variant="tonal" isCompact style={styles.action} {...action} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: 52,
    paddingVertical: 8,
  },
  // An action that would leave the texts less than their basis wraps below them.
  content: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 12 },
  texts: { flexGrow: 1, flexBasis: "58%" },
  action: { maxWidth: "100%" },
});
