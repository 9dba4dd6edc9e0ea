import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/src/lib/components/button";
import { ListCard } from "@/src/lib/components/card";
import { Icon } from "@/src/lib/components/icon";
import { ListRow } from "@/src/lib/components/list-row";
import { Mascot } from "@/src/lib/components/mascot";
import { Screen, ScreenScrollView } from "@/src/lib/components/screen";
import { Text } from "@/src/lib/components/text";

import { ActionDock } from "./action-dock";

const HIGHLIGHTS = [
  { name: "fields", icon: "bookshelf" },
  { name: "offline", icon: "cloud-check-outline" },
  { name: "study", icon: "cards-outline" },
] as const;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenScrollView>
        <View style={styles.brand}>
          <Mascot size={160} />
          <Text role="heading" variant="headword" isCentered>
            {t("common.appName")}
          </Text>
          <Text variant="gloss" color="secondaryText" isCentered>
            {t("shell.tagline")}
          </Text>
        </View>
        <ListCard>
          {HIGHLIGHTS.map(({ name, icon }) => (
            <ListRow
              key={name}
              title={t(`welcome.highlights.${name}.title`)}
              subtitle={t(`welcome.highlights.${name}.detail`)}
              leading={<Icon name={icon} color="accent" />}
            />
          ))}
        </ListCard>
      </ScreenScrollView>
      <ActionDock>
        <Button label={t("welcome.start")} onPress={() => router.push("/choose-fields")} />
        <Button variant="text" label={t("welcome.takeTour")} onPress={() => router.push("/tour")} />
      </ActionDock>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 6, padding: 16 },
});
