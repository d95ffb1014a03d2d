import { useTranslation } from "react-i18next";
import { useSnapshot } from "valtio";
import { useIsOffline } from "@/api/useIsOffline";
import { formatDateAge, formatShortDate } from "@/i18n/dates";
import { canUseLayer } from "@/premium/accessRules";
import { useIsPremium } from "@/premium/hooks/useIsPremium";
import { usePaywall } from "@/premium/hooks/usePaywall";
import { useStores } from "@/services/storesContext";
import { useUnits } from "@/settings/hooks/useUnits";
import { HistoryPlaceholder } from "@/sites/components/HistoryPlaceholder";
import { findLastReading, type SiteConditions } from "@/sites/conditions/siteConditions";
import { countValues } from "@/sites/conditions/statistics";
import { formatTemperatureReading, formatVisibilityReading } from "@/sites/siteText";
import { Card } from "@/ui/Card";
import { InlineNotice } from "@/ui/InlineNotice";
import { ListGroup } from "@/ui/ListGroup";
import { ListRow } from "@/ui/ListRow";
import { StatusMessage } from "@/ui/StatusMessage";
import { Figure, FigureRow } from "./Figure";
import { TrendGraphs } from "./TrendGraphs";

interface TrendProps extends SiteConditions {
  canShowTemperature: boolean;
}

function AgeNotice({ visibility, history }: SiteConditions) {
  const { t } = useTranslation();
  const { oldestCurrentDate } = useSnapshot(useStores().siteRefresher.state);
  const isOffline = useIsOffline();
  if (!history) return null;

  if (isOffline) {
    return (
      <InlineNotice icon="offline" color="warning">
        {t("sites.trend.offlineNotice", { date: formatShortDate(history.lastDate) })}
      </InlineNotice>
    );
  }
  const reading = visibility ?? findLastReading(history, "visM");
  if (!reading || reading.date >= oldestCurrentDate) return null;
  return (
    <InlineNotice icon="history" color="warning">
      {t("sites.trend.olderNotice", { age: formatDateAge(reading.date) })}
    </InlineNotice>
  );
}

/** A site that was saved at sea has readings from the cached tiles, but no history. */
function CachedReadings({ visibility, temperature, canShowTemperature }: TrendProps) {
  const { t } = useTranslation();
  const units = useUnits();
  return (
    <FigureRow>
      {visibility && (
        <Figure
          label={t("sites.trend.visibility")}
          date={visibility.date}
          quantity={formatVisibilityReading(visibility, units)}
        />
      )}
      {temperature && canShowTemperature && (
        <Figure
          label={t("sites.trend.temperature")}
          date={temperature.date}
          quantity={formatTemperatureReading(temperature, units)}
        />
      )}
    </FigureRow>
  );
}

function TrendContent({ history, ...props }: TrendProps) {
  const { t } = useTranslation();
  if (!history) {
    return (
      <>
        <CachedReadings {...props} />
        <HistoryPlaceholder />
      </>
    );
  }

  const hasTemperature = props.canShowTemperature && countValues(history.sstC) > 0;
  if (countValues(history.visM) > 0 || hasTemperature) {
    return <TrendGraphs history={history} {...props} />;
  }
  return (
    <StatusMessage
      icon="cloud"
      title={t("sites.trend.emptyTitle")}
      message={t("sites.trend.emptyMessage")}
    />
  );
}

export function TrendSection({ conditions }: { conditions: SiteConditions }) {
  const { t } = useTranslation();
  const canShowTemperature = canUseLayer("sst", useIsPremium());
  const openPaywall = usePaywall();
  return (
    <>
      <AgeNotice {...conditions} />
      <Card>
        <TrendContent {...conditions} canShowTemperature={canShowTemperature} />
      </Card>
      {!canShowTemperature && (
        <ListGroup>
          <ListRow
            icon="lock"
            title={t("sites.trend.lockedTemperature")}
            value={t("sites.trend.premium")}
            hasChevron
            onPress={() => openPaywall()}
          />
        </ListGroup>
      )}
    </>
  );
}
