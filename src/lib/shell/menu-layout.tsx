import { Drawer } from "expo-router/drawer";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useColors } from "@/src/lib/theme/theme";

import { SideMenu } from "./side-menu";

const MENU_WIDTH = 288;

export function MenuLayout(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Drawer
      drawerContent={({ navigation }) => <SideMenu onClose={() => navigation.closeDrawer()} />}
      screenOptions={{
        headerShown: false,
        drawerPosition: "right",
        drawerType: "front",
        drawerStyle: { width: MENU_WIDTH, backgroundColor: colors.surface },
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: t("shell.closeMenu"),
        // A swipe from the edge would compete with Android's back gesture and the field chips.
        swipeEdgeWidth: 0,
      }}
    />
  );
}
