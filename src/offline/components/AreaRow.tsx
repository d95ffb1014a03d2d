import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { useIsNarrowLayout } from "@/ui/useIsNarrowLayout";
import type { BoundingBox } from "@core/geography";
import { AreaThumbnail } from "./AreaThumbnail";

/** At a font scale of 1. The action wraps below a summary that has less room. */
const MIN_SUMMARY_WIDTH = 128;

interface AreaRowProps extends PropsWithChildren {
  name: string;
  status: string;
  hasError?: boolean;
  bounds: BoundingBox;
  thumbnailRevision?: number;
  /** A button at the end of the row, in place of the "more" icon. */
  action?: ReactNode;
  onPress(): void;
}

/** A downloaded region or a viewed area. `children` go between its name and its status. */
export function AreaRow(props: AreaRowProps) {
  const { name, status, hasError, bounds, thumbnailRevision, action, onPress, children } = props;
  const thumbnailSize = useIsNarrowLayout() ? 40 : 56;
  const flexBasis = MIN_SUMMARY_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${name}, ${status}`}
        onPress={onPress}
        style={[styles.summary, { flexBasis }]}
      >
        <AreaThumbnail bounds={bounds} size={thumbnailSize} revision={thumbnailRevision} />
        <View style={styles.texts}>
          <Text variant="headline" numberOfLines={2}>
            {name}
          </Text>
          {children}
          <Text variant="secondary" color={hasError ? "warning" : undefined} isTabular>
            {status}
          </Text>
        </View>
        {!action && <Icon name="more" color="textSecondary" />}
      </Touchable>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: SPACING.sm,
  },
  summary: {
    flexGrow: 1,
    // With flexShrink instead, Yoga would ignore the flexBasis and never wrap the row.
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
});
