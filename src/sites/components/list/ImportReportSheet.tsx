import { groupBy } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatNumber } from "@/i18n/quantities";
import type { ImportReport, WaypointLabel } from "@/sites/gpx/gpxImport";
import { SITE_LIMITS } from "@/sites/siteText";
import { Button } from "@/ui/Button";
import { Footnote } from "@/ui/Footnote";
import { Icon } from "@/ui/Icon";
import { InlineNotice } from "@/ui/InlineNotice";
import { ListGroup } from "@/ui/ListGroup";
import { SectionTitle } from "@/ui/SectionTitle";
import { ModalSheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/theme";

const MAX_LISTED_NAME_COUNT = 8;

interface WaypointGroupProps {
  title: string;
  waypoints: WaypointLabel[];
  isWarning?: boolean;
}

function WaypointGroup({ title, waypoints, isWarning = false }: WaypointGroupProps) {
  const { t } = useTranslation();
  const names = waypoints
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map(({ name, waypointNumber }) => name || t("sites.import.unnamed", { waypointNumber }));
  const remainingCount = waypoints.length - names.length;
  return (
    <View accessible style={styles.group}>
      <Icon name={isWarning ? "warning" : "checked"} color={isWarning ? "warning" : "accent"} />
      <View style={styles.titles}>
        <Text>{title}</Text>
        <Text variant="secondary" numberOfLines={6}>
          {names.join(", ")}
          {remainingCount > 0 &&
            ` ${t("sites.import.moreNames", { remainingCount: formatNumber(remainingCount, 0) })}`}
        </Text>
      </View>
      <Text variant="headline" isTabular>
        {formatNumber(waypoints.length, 0)}
      </Text>
    </View>
  );
}

export function ImportReportSheet({ report, onClose }: { report: ImportReport; onClose(): void }) {
  const { t } = useTranslation();
  const { added, skipped } = report;
  const truncated = added.filter((waypoint) => waypoint.isTruncated);
  const skippedGroups = Object.values(groupBy(skipped, (waypoint) => waypoint.reason));

  return (
    <ModalSheet title={t("sites.import.added", { count: added.length })} onClose={onClose}>
      {added.length + skipped.length === 0 && (
        <InlineNotice icon="info">{t("sites.import.noWaypoints")}</InlineNotice>
      )}
      {added.length > 0 && (
        <ListGroup>
          <WaypointGroup title={t("sites.import.addedGroup")} waypoints={added} />
          {truncated.length > 0 && (
            <WaypointGroup
              title={t("sites.import.truncated", SITE_LIMITS)}
              waypoints={truncated}
              isWarning
            />
          )}
        </ListGroup>
      )}
      {skipped.length > 0 && (
        <>
          <SectionTitle>{t("sites.import.skipped")}</SectionTitle>
          <ListGroup>
            {skippedGroups.map((waypoints) => {
              const [{ reason }] = waypoints;
              const title = t(`sites.import.reasons.${reason}`, SITE_LIMITS);
              return <WaypointGroup key={reason} title={title} waypoints={waypoints} isWarning />;
            })}
          </ListGroup>
          <Footnote>{t("sites.import.unchanged")}</Footnote>
        </>
      )}
      <Button label={t("common.actions.done")} onPress={onClose} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", gap: SPACING.md, paddingVertical: SPACING.md },
  titles: { flex: 1 },
});
