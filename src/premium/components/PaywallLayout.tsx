import { router } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePaywallDensity } from "@/premium/hooks/usePaywallDensity";
import { IconButton } from "@/ui/IconButton";
import { FLOATING_SHADOW, SPACING } from "@/ui/theme";
import { FeatureList } from "./FeatureList";
import { PaywallHero } from "./PaywallHero";

/** `children` is the offer: the plans or a status, and their buttons. */
export function PaywallLayout({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const density = usePaywallDensity();
  const offer = (
    <View style={[styles.offer, { paddingBottom: insets.bottom + SPACING.md }]}>{children}</View>
  );

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <PaywallHero isCompact={density === "compact"} />
        <FeatureList isCompact={density === "compact"} />
        {density === "scrolling" && offer}
      </ScrollView>
      {density !== "scrolling" && offer}
      <IconButton
        icon="close"
        label={t("common.actions.close")}
        fill="surface"
        onPress={router.back}
        style={[styles.closeButton, { top: insets.top + SPACING.md }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  offer: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  closeButton: { position: "absolute", right: SPACING.lg, boxShadow: FLOATING_SHADOW },
});
