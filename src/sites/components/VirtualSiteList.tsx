import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View, type FlatListProps } from "react-native";
import type { Site } from "@/sites/siteSchema";
import { Divider } from "@/ui/Divider";
import { SCREEN_SCROLL_PROPS } from "@/ui/Screen";
import { StatusMessage } from "@/ui/StatusMessage";
import { RADII, SPACING, useTheme } from "@/ui/theme";

/** In screen heights. */
const RENDERED_WINDOW_SIZE = 7;

interface VirtualSiteListProps extends Omit<FlatListProps<Site>, "data" | "renderItem"> {
  sites: Site[];
  header: ReactNode;
  renderRow(site: Site): ReactElement;
}

function NoMatchMessage() {
  const { t } = useTranslation();
  return (
    <View>
      <StatusMessage
        icon="search"
        title={t("sites.list.noMatchTitle")}
        message={t("sites.list.noMatchMessage")}
      />
    </View>
  );
}

/** A screen's list of sites that looks like a `ListGroup` and renders only the rows near the view. */
export function VirtualSiteList({ sites, header, renderRow, ...listProps }: VirtualSiteListProps) {
  const { colors } = useTheme();
  return (
    <FlatList
      {...SCREEN_SCROLL_PROPS}
      contentContainerStyle={[SCREEN_SCROLL_PROPS.contentContainerStyle, styles.content]}
      keyboardDismissMode="on-drag"
      windowSize={RENDERED_WINDOW_SIZE}
      data={sites}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={NoMatchMessage}
      renderItem={({ item: site, index }) => (
        <View
          style={[
            { backgroundColor: colors.surface },
            index === 0 && styles.firstRow,
            index === sites.length - 1 && styles.lastRow,
          ]}
        >
          {renderRow(site)}
          {index > 0 && <Divider style={styles.divider} />}
        </View>
      )}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { gap: SPACING.md, marginBottom: SPACING.md },
  firstRow: {
    overflow: "hidden",
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastRow: {
    overflow: "hidden",
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  divider: { position: "absolute", top: 0, left: SPACING.lg, right: SPACING.lg },
});
