import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Defs, LinearGradient, Rect, Stop, Svg } from "react-native-svg";
import { Text } from "@/ui/Text";
import { SPACING, useTheme } from "@/ui/theme";
import heroImage from "@assets/paywall-hero.jpg";

const MIN_IMAGE_HEIGHT = 72;

/** The picture and title. The picture takes the height that the rest of the Paywall leaves. */
export function PaywallHero({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <>
      <View aria-hidden style={[styles.picture, { minHeight: insets.top + MIN_IMAGE_HEIGHT }]}>
        <Image source={heroImage} contentFit="cover" style={StyleSheet.absoluteFill} />
        <View style={styles.fade}>
          <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
            <Defs>
              <LinearGradient id="heroFade" x1="0" y1="0" x2="0" y2="1">
                <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
                <Stop offset="0.25" stopColor={colors.background} stopOpacity={0.15} />
                <Stop offset="0.7" stopColor={colors.background} stopOpacity={0.82} />
                <Stop offset="0.97" stopColor={colors.background} />
              </LinearGradient>
            </Defs>
            <Rect width={1} height={1} fill="url(#heroFade)" />
          </Svg>
        </View>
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
  fade: { position: "absolute", left: 0, right: 0, bottom: -1, height: "55%" },
  titles: { marginTop: -SPACING.xl, paddingHorizontal: SPACING.lg },
});
