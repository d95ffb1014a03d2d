import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { PointReadout } from "@/readout/pointReadout";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { IconHeading } from "@/ui/IconHeading";
import type { IconName } from "@/ui/iconSymbols";
import { Skeleton } from "@/ui/Skeleton";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/theme";
import { VisibilityFigure } from "./VisibilityFigure";

const EMPTY_STATE_ICONS = {
  noData: "cloud",
  notSaved: "offline",
  failed: "warning",
} as const satisfies Record<string, IconName>;

interface VisibilityCardProps {
  readout: PointReadout | null;
  onRetry(): void;
}

function LoadingState() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t("readout.loading")} style={styles.loading}>
      <Text variant="caption">{t("readout.fields.vis")}</Text>
      <Skeleton width={140} height={46} />
      <Skeleton height={10} />
      <Skeleton width="75%" height={16} />
    </View>
  );
}

function EmptyState({ name }: { name: keyof typeof EMPTY_STATE_ICONS }) {
  const { t } = useTranslation();
  return (
    <View style={styles.emptyState}>
      <IconHeading
        icon={EMPTY_STATE_ICONS[name]}
        title={t(`readout.emptyStates.${name}.title`)}
        subtitle={t(`readout.emptyStates.${name}.message`)}
      />
    </View>
  );
}

function CardContent({ readout, onRetry }: VisibilityCardProps) {
  const { t } = useTranslation();
  if (!readout) return <LoadingState />;

  const { sample, uncachedLayerIds, requestStatus } = readout;
  if (sample.visM !== null) return <VisibilityFigure readout={readout} visM={sample.visM} />;
  if (!uncachedLayerIds.includes("vis")) return <EmptyState name="noData" />;
  if (requestStatus === "pending") return <LoadingState />;
  if (requestStatus === "notSent") return <EmptyState name="notSaved" />;
  return (
    <>
      <EmptyState name="failed" />
      <Button label={t("common.actions.retry")} variant="secondary" onPress={onRetry} />
    </>
  );
}

export function VisibilityCard(props: VisibilityCardProps) {
  return (
    <Card style={styles.card}>
      <CardContent {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: SPACING.md },
  loading: { gap: 10 },
  emptyState: { paddingVertical: SPACING.sm },
});
