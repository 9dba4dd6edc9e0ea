import { type Href, router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { AccountMenuRow } from "@/src/lib/auth/account-menu-row";
import { SignOutRow } from "@/src/lib/auth/sign-out-row";
import { useSessionState } from "@/src/lib/auth/use-session";
import { Divider } from "@/src/lib/components/divider";
import { Icon } from "@/src/lib/components/icon";
import { ListRow } from "@/src/lib/components/list-row";
import { Mascot } from "@/src/lib/components/mascot";
import { Text } from "@/src/lib/components/text";

const MENU_ITEMS = [
  { path: "/packs", icon: "cloud-download-outline", labelKey: "shell.menu.packs" },
  { path: "/settings", icon: "cog-outline", labelKey: "shell.menu.settings" },
  { path: "/help", icon: "help-circle-outline", labelKey: "shell.menu.help" },
] as const;

export function SideMenu({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { account } = useSessionState();

  function openScreen(path: Href): void {
    onClose();
    router.push(path);
  }

  return (
    <SafeAreaView style={styles.menu}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <Mascot size={64} />
          <View style={styles.brandTexts}>
            <Text variant="title">{t("common.appName")}</Text>
            <Text variant="caption" color="secondaryText">
              {t("shell.tagline")}
            </Text>
          </View>
        </View>
        <Divider />
        <AccountMenuRow
          account={account}
          onPress={() => openScreen(account ? "/account" : "/sign-in")}
        />
        {MENU_ITEMS.map(({ path, icon, labelKey }) => (
          <ListRow
            key={path}
            title={t(labelKey)}
            leading={<Icon name={icon} color="secondaryText" />}
            trailing={null}
            onPress={() => openScreen(path)}
          />
        ))}
        {account && (
          <>
            <Divider />
            <SignOutRow />
          </>
        )}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  menu: { flex: 1 },
  content: { gap: 4, paddingHorizontal: 20, paddingVertical: 12 },
  brand: { flexDirection: "row", alignItems: "center", gap: 10, paddingVertical: 12 },
  brandTexts: { flex: 1 },
});
