import Constants from "expo-constants";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFields } from "@/src/lib/catalogue/use-catalogue";
import { ListCard } from "@/src/lib/components/card";
import { Screen, ScreenScrollView } from "@/src/lib/components/screen";
import { SectionHeading } from "@/src/lib/components/section-heading";
import { TopBar } from "@/src/lib/components/top-bar";
import { useLocalize } from "@/src/lib/i18n/language";
import type { Accent } from "@/src/lib/user-data/records";
import { useDefaultAccent, useSavePreference } from "@/src/lib/user-data/use-preferences";

import { LANGUAGE_SETTINGS, THEME_SETTINGS, useDeviceSettings } from "./device-settings";
import { ChoiceRow, SettingRow } from "./setting-rows";

const ACCENTS: readonly Accent[] = ["uk", "us"];
const ABOUT_LINKS = [
  { path: "/tour", icon: "compass-outline", titleKey: "settings.tour" },
  { path: "/settings/credits", icon: "heart-outline", titleKey: "settings.credits.title" },
  { path: "/settings/licences", icon: "license", titleKey: "settings.licences.title" },
  { path: "/settings/error-log", icon: "bug-outline", titleKey: "settings.errorLog.title" },
] as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <TopBar title={t("settings.title")} />
      <ScreenScrollView>
        <SectionHeading title={t("settings.section.lookup")} />
        <LookupSettings />
        <SectionHeading title={t("settings.section.appearance")} />
        <AppearanceSettings />
        <SectionHeading title={t("settings.section.about")} />
        <AboutLinks />
      </ScreenScrollView>
    </Screen>
  );
}

function LookupSettings(): ReactElement {
  const { t } = useTranslation();
  const defaultAccent = useDefaultAccent();
  const savePreference = useSavePreference();
  const [firstField] = useFields();
  const localize = useLocalize();
  return (
    <ListCard>
      <ChoiceRow
        icon="volume-high"
        title={t("settings.accent.title")}
        values={ACCENTS}
        selectedValue={defaultAccent}
        getLabel={(accent) => t(`settings.accent.${accent}`)}
        onSave={(value) => savePreference({ name: "defaultAccent", value })}
      />
      <SettingRow
        icon="sort-variant"
        title={t("settings.fieldOrder.title")}
        subtitle={
          firstField &&
          t("settings.fieldOrder.first", { name: localize(firstField.nameZh, firstField.nameEn) })
        }
        onPress={() => router.push("/settings/field-order")}
      />
    </ListCard>
  );
}

function AppearanceSettings(): ReactElement {
  const { t } = useTranslation();
  const { settings, saveSettings } = useDeviceSettings();
  return (
    <ListCard>
      <ChoiceRow
        icon="theme-light-dark"
        title={t("settings.theme.title")}
        values={THEME_SETTINGS}
        selectedValue={settings.theme}
        getLabel={(theme) => t(`settings.theme.${theme}`)}
        onSave={(theme) => saveSettings({ theme })}
      />
      <ChoiceRow
        icon="web"
        title={t("settings.language.title")}
        values={LANGUAGE_SETTINGS}
        selectedValue={settings.language}
        getLabel={(language) => t(`settings.language.${language}`)}
        onSave={(language) => saveSettings({ language })}
      />
    </ListCard>
  );
}

function AboutLinks(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard>
      {ABOUT_LINKS.map(({ path, icon, titleKey }) => (
        <SettingRow key={path} icon={icon} title={t(titleKey)} onPress={() => router.push(path)} />
      ))}
      <SettingRow
        icon="information-outline"
        title={t("settings.version")}
        value={Constants.expoConfig?.version}
      />
    </ListCard>
  );
}
