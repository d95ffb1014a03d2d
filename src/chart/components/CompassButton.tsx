import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { subscribe } from "valtio";
import { CONTROL_SIZE } from "@/chart/chartLayout";
import { useStores } from "@/services/storesContext";
import { GlassPanel } from "@/ui/GlassPanel";
import { useTheme } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { wrapToModulus } from "@core/numbers";

/** The interval between the page's reports during a gesture. */
const ROTATION_DURATION_MS = 100;

export function CompassButton() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { chart } = useStores();
  const bearingDeg = useSharedValue(chart.liveView.camera.bearingDeg);
  const needleStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-bearingDeg.get()}deg` }],
  }));

  useEffect(() => {
    let unwrappedDeg = chart.liveView.camera.bearingDeg;
    return subscribe(chart.liveView, () => {
      // The shorter turn keeps the needle from spinning when the bearing passes 180°.
      unwrappedDeg +=
        wrapToModulus(chart.liveView.camera.bearingDeg - unwrappedDeg + 180, 360) - 180;
      bearingDeg.set(withTiming(unwrappedDeg, { duration: ROTATION_DURATION_MS }));
    });
  }, [chart, bearingDeg]);

  return (
    <GlassPanel>
      <Touchable aria-label={t("chart.controls.compass")} onPress={chart.resetBearing}>
        <Animated.View style={needleStyle}>
          <Svg
            width={CONTROL_SIZE}
            height={CONTROL_SIZE}
            viewBox="0 0 48 48"
            strokeWidth={1.5}
            strokeLinejoin="round"
          >
            <Path d="M24 38l5-14H19z" fill="none" stroke={colors.textSecondary} />
            <Path d="M24 10l5 14H19z" fill={colors.danger} stroke={colors.danger} />
          </Svg>
        </Animated.View>
      </Touchable>
    </GlassPanel>
  );
}
