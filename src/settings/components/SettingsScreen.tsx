import Constants from "expo-constants";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { unitSystemSchema } from "@/i18n/units";
import { useStores } from "@/services/storesContext";
import { useUnits } from "@/settings/hooks/useUnits";
import { ListGroup } from "@/ui/ListGroup";
import { ListRow } from "@/ui/ListRow";
import { ScrollScreen } from "@/ui/Screen";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/theme";
import { OfflineStorageGroup } from "./OfflineStorageGroup";
import { SubscriptionGroup } from "./SubscriptionGroup";

function UnitsControl() {
  const { t } = useTranslation();
  const { settings } = useStores();
  return (
    <SegmentedControl
      label={t("settings.units.title")}
      options={unitSystemSchema.options.map((value) => ({
        value,
        label: t(`settings.units.${value}`),
      }))}
      value={useUnits()}
      onChange={settings.setUnits}
      isCompact
    />
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t("settings.title")}>
      <SubscriptionGroup />
      <ListGroup>
        <ListRow title={t("settings.units.title")} accessory={<UnitsControl />} />
      </ListGroup>
      <OfflineStorageGroup />
      <ListGroup>
        <ListRow
          icon="help"
          title={t("settings.visibility.title")}
          hasChevron
          onPress={() => router.navigate("/settings/visibility")}
        />
        <ListRow
          icon="world"
          title={t("settings.sources.title")}
          hasChevron
          onPress={() => router.navigate("/settings/sources")}
        />
      </ListGroup>
      <View style={styles.about}>
        <Text variant="secondary" style={styles.aboutText}>
          {t("settings.version", { version: Constants.expoConfig?.version ?? "" })}
        </Text>
        <Text variant="secondary" style={styles.aboutText}>
          {t("settings.disclaimer")}
        </Text>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  about: { paddingTop: SPACING.xs },
  aboutText: { textAlign: "center" },
});
