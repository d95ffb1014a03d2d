import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Defs, LinearGradient, Path, Rect, Stop, Svg } from "react-native-svg";
import { Text } from "@/ui/Text";
import { SPACING, useTheme } from "@/ui/theme";
import heroImage from "@assets/paywall-hero.jpg";

const MIN_IMAGE_HEIGHT = 64;

const STRETCHED_SVG_PROPS = {
  width: "100%",
  height: "100%",
  viewBox: "0 0 100 100",
  preserveAspectRatio: "none",
};

function FadedEdge({ color }: { color: string }) {
  return (
    <View style={[styles.edge, { height: "55%" }]}>
      <Svg {...STRETCHED_SVG_PROPS}>
        <Defs>
          <LinearGradient id="heroFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={color} stopOpacity={0} />
            <Stop offset="0.25" stopColor={color} stopOpacity={0.15} />
            <Stop offset="0.7" stopColor={color} stopOpacity={0.78} />
            <Stop offset="0.97" stopColor={color} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill="url(#heroFade)" />
      </Svg>
    </View>
  );
}

function WaveEdge({ color }: { color: string }) {
  return (
    <View style={[styles.edge, { height: 52 }]}>
      <Svg {...STRETCHED_SVG_PROPS}>
        <Path d="M0,20 Q25,-18 50,20 T100,20 V100 H0 Z" fill={color} />
      </Svg>
    </View>
  );
}

/** The picture and title. The picture takes the height that the rest of the Paywall leaves. */
export function PaywallHero({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  // A fade into a light background turns the picture grey.
  const Edge = isDark ? FadedEdge : WaveEdge;
  return (
    <>
      <View aria-hidden style={[styles.picture, { minHeight: insets.top + MIN_IMAGE_HEIGHT }]}>
        <Image source={heroImage} contentFit="cover" style={StyleSheet.absoluteFill} />
        <Edge color={colors.background} />
      </View>
      <View style={styles.titles}>
        <Text role="heading" variant="title">
          {t("premium.title")}
        </Text>
        {!isCompact && <Text variant="secondary">{t("premium.tagline")}</Text>}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  picture: { flexGrow: 1 },
  // The extra point covers the image's last row when its height is fractional.
  edge: { position: "absolute", left: 0, right: 0, bottom: -1 },
  titles: { marginTop: -SPACING.xl, paddingHorizontal: SPACING.lg },
});
