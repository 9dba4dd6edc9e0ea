import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

// scripts/generate-licences.mjs writes this file after `npm ci`.
import licences from "@/assets/licences.json";
import { ListCardItem } from "@/src/lib/components/card";
import { Icon } from "@/src/lib/components/icon";
import { ListRow } from "@/src/lib/components/list-row";
import { Screen } from "@/src/lib/components/screen";
import { Text } from "@/src/lib/components/text";
import { TopBar } from "@/src/lib/components/top-bar";
import { spacing } from "@/src/lib/theme/metrics";

interface LicensedPackage {
  /** `<name>@<version>`. */
  id: string;
  name: string;
  version: string;
  licence: string;
  /** An index into `licences.texts`, or null when the package ships no licence file. */
  textIndex: number | null;
}

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <TopBar title={t("settings.licences.title")} />
      <FlatList<LicensedPackage>
        data={licences.packages}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === licences.packages.length - 1}>
            <PackageLicence {...item} />
          </ListCardItem>
        )}
      />
    </Screen>
  );
}

function PackageLicence({ name, version, licence, textIndex }: LicensedPackage): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        title={name}
        subtitle={`${version} · ${licence}`}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? "chevron-up" : "chevron-down"} color="secondaryText" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Text selectable variant="caption" color="secondaryText" style={styles.text}>
          {textIndex === null
            ? t("settings.licences.noText", { licence })
            : licences.texts[textIndex]}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.gutter, paddingTop: 0 },
  text: { paddingBottom: spacing.cardPadding },
});
