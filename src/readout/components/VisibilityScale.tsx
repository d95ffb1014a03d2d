import { StyleSheet, View } from "react-native";
import { RampImage } from "@/layers/components/RampImage";
import { getVisibilityColor } from "@/layers/visibilityColor";
import { RADII, useTheme } from "@/ui/theme";
import { getRampFraction } from "@core/colorRamps";
import { LAYER_RAMPS } from "@core/layerRamps";

const MARKER_SIZE = 18;

/** The chart's visibility colours, with a marker at `visM`. */
export function VisibilityScale({ visM }: { visM: number }) {
  const { colors } = useTheme();
  const markerStyle = {
    left: `${getRampFraction(LAYER_RAMPS.vis, visM) * 100}%` as const,
    backgroundColor: getVisibilityColor(visM),
    borderColor: colors.marker,
    boxShadow: `0 0 3px ${colors.markerOutline}`,
  };
  return (
    <View aria-hidden style={styles.scale}>
      <RampImage ramp={LAYER_RAMPS.vis} />
      <View style={[styles.marker, markerStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { height: MARKER_SIZE, justifyContent: "center" },
  marker: {
    position: "absolute",
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 3,
    borderRadius: RADII.pill,
  },
});
