import { StyleSheet, View } from "react-native";
import { Skeleton } from "@/ui/Skeleton";
import { Text } from "@/ui/Text";
import { RADII, SPACING, useTheme } from "@/ui/theme";
import { getVisibilityColors } from "@/sites/visibilityColors";

const MIN_WIDTH = 88;
const MIN_HEIGHT = 40;

interface VisibilityBadgeProps {
  text: string;
  visibilityM?: number;
  /** Draws the badge as an outline. */
  isStale: boolean;
  isLoading: boolean;
}

export function VisibilityBadge({ text, visibilityM, isStale, isLoading }: VisibilityBadgeProps) {
  const { colors } = useTheme();
  if (isLoading) return <Skeleton width={MIN_WIDTH} height={MIN_HEIGHT} />;

  function selectColors() {
    if (visibilityM === undefined) {
      return { backgroundColor: colors.controlFill, color: colors.textSecondary };
    }
    const { fill, tint, badge } = getVisibilityColors(visibilityM);
    return isStale
      ? { backgroundColor: tint, borderColor: fill, color: colors.textSecondary }
      : badge;
  }

  const { color, ...frameColors } = selectColors();
  return (
    <View style={[styles.badge, frameColors]}>
      <Text variant="headline" isTabular maxFontSizeMultiplier={1.4} style={{ color }}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: MIN_WIDTH,
    minHeight: MIN_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.xs,
    borderWidth: 1.5,
    borderColor: "transparent",
    borderRadius: RADII.control,
    borderCurve: "continuous",
  },
});
