import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "@/src/lib/components/icon";
import { useHandoffNavigation } from "@/src/lib/lookup/text-handoff";
import { textVariants } from "@/src/lib/theme/metrics";
import { useColors } from "@/src/lib/theme/theme";

const TAB_BAR_HEIGHT = 58;
const TABS = [
  { name: "translate", icon: "translate", titleKey: "shell.tabs.translate" },
  { name: "index", icon: "book-search", titleKey: "shell.tabs.search" },
  { name: "study", icon: "cards", titleKey: "shell.tabs.study" },
  { name: "progress", icon: "chart-bar", titleKey: "shell.tabs.progress" },
] as const;

export function TabLayout(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  useHandoffNavigation();
  return (
    <Tabs
      initialRouteName="index"
      backBehavior="initialRoute"
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: textVariants.tag,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.surface,
          borderTopWidth: 0,
          elevation: 0,
        },
      }}
    >
      {TABS.map(({ name, icon, titleKey }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(titleKey),
            tabBarAccessibilityLabel: t(titleKey),
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={27} color={focused ? "accent" : "secondaryText"} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
