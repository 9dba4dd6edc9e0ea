import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/src/lib/components/card";
import { Mascot } from "@/src/lib/components/mascot";
import { Text } from "@/src/lib/components/text";
import { useKeyboardHeight } from "@/src/lib/hooks/use-keyboard-height";

interface SignInLayoutProps {
  title: string;
  message: string;
  note?: string;
  children: ReactNode;
}

export function SignInLayout({ title, message, note, children }: SignInLayoutProps): ReactElement {
  const isKeyboardOpen = useKeyboardHeight() > 0;
  return (
    <>
      <View style={styles.introduction}>
        {!isKeyboardOpen && <Mascot size={112} />}
        <Text role="heading" variant="title" isBold isCentered>
          {title}
        </Text>
        <Text color="secondaryText" isCentered style={styles.message}>
          {message}
        </Text>
      </View>
      <Card style={styles.form}>{children}</Card>
      <Text variant="caption" color="secondaryText" isCentered style={styles.note}>
        {note}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: "center", gap: 8, padding: 12 },
  message: { maxWidth: "100%" },
  form: { gap: 14 },
  note: { paddingHorizontal: 16, paddingVertical: 4 },
});
