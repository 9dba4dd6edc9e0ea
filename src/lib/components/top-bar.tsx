import { useNavigation } from "expo-router";
import { DrawerActions } from "expo-router/react-navigation";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "./icon-button";
import { navigateBack } from "./navigate-back";
import { Text } from "./text";

interface TopBarProps {
  title?: string;
  /** Icon buttons at the trailing edge. */
  children?: ReactNode;
}

/** The bar of a secondary screen, with a back arrow. */
export function TopBar({ title, children }: TopBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <IconButton icon="arrow-left" label={t("common.back")} onPress={navigateBack} />
      <BarTitle title={title} />
      {children}
    </View>
  );
}

/** The bar of a tab, with the side menu button. */
export function TabTopBar({ title, children }: TopBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <BarTitle title={title} />
      {children}
      <IconButton
        icon="menu"
        label={t("common.menu")}
        onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
      />
    </View>
  );
}

function BarTitle({ title }: Pick<TopBarProps, "title">): ReactElement {
  return (
    <View style={styles.title}>
      {title !== undefined && (
        <Text role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", minHeight: 54, paddingHorizontal: 8 },
  title: { flex: 1, paddingHorizontal: 8 },
});
