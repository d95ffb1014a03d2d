import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { useSites } from "@/sites/hooks/useSites";
import { Icon } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADII, SPACING, TEXT_STYLES, useTheme } from "@/ui/theme";

/** A shorter list is quicker to scan than to search. */
const MIN_SEARCHABLE_SITE_COUNT = 12;

interface SearchFieldProps {
  query: string;
  onChange(query: string): void;
}

/** Renders nothing for a short list. */
export function SearchField({ query, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (useSites().length < MIN_SEARCHABLE_SITE_COUNT && query === "") return null;

  return (
    <View style={[styles.field, { backgroundColor: colors.controlFill }]}>
      <Icon name="search" size={20} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={t("sites.list.search")}
        placeholder={t("sites.list.search")}
        placeholderTextColor={colors.textSecondary}
        value={query}
        onChangeText={onChange}
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, { color: colors.textPrimary }]}
      />
      {query !== "" && (
        <IconButton
          icon="close"
          color="textSecondary"
          label={t("sites.list.clearSearch")}
          onPress={() => onChange("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: RADII.pill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    outlineWidth: 0,
    outlineStyle: "solid",
    fontSize: TEXT_STYLES.body.fontSize,
  },
});
