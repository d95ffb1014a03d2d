import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { SPACING } from "./theme";
import { useAnnouncement } from "./useAnnouncement";

interface SheetTitleBarProps {
  title: string;
  subtitle?: string;
  onClose(): void;
}

export function SheetTitleBar({ title, subtitle, onClose }: SheetTitleBarProps) {
  const { t } = useTranslation();
  useAnnouncement(title);
  return (
    <View style={styles.bar}>
      <View style={styles.titles}>
        <Text role="heading" variant={subtitle === undefined ? "value" : "headline"}>
          {title}
        </Text>
        {subtitle !== undefined && <Text variant="secondary">{subtitle}</Text>}
      </View>
      <IconButton icon="close" label={t("common.actions.close")} fill="surface" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  titles: { flex: 1 },
});
