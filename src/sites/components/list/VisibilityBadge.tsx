import { StyleSheet, View } from "react-native";
import { getVisibilityColor } from "@/layers/visibilityColor";
import { getBadgeColors } from "@/sites/badgeColors";
import { Skeleton } from "@/ui/Skeleton";
import { Text } from "@/ui/Text";
import { MAX_CONTROL_FONT_SCALE, RADII, SPACING, useTheme } from "@/ui/theme";

const MIN_WIDTH = 88;
const MIN_HEIGHT = 40;
const STALE_FILL_OPACITY = 0.1;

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
    if (!isStale) return getBadgeColors(visibilityM);
    return {
      backgroundColor: getVisibilityColor(visibilityM, STALE_FILL_OPACITY),
      borderColor: getVisibilityColor(visibilityM),
      color: colors.textSecondary,
    };
  }

  const { color, ...frameColors } = selectColors();
  return (
    <View style={[styles.badge, frameColors]}>
      <Text
        variant="headline"
        isTabular
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={{ color }}
      >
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
