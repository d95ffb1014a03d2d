import { getDistance } from "geolib";
import { useCallback, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ViewToken } from "react-native";
import { useSnapshot } from "valtio";
import { useIsOffline } from "@/api/useIsOffline";
import { useStores } from "@/services/storesContext";
import { SearchField } from "@/sites/components/SearchField";
import { VirtualSiteList } from "@/sites/components/VirtualSiteList";
import { useConditionsLookup } from "@/sites/hooks/useConditionsLookup";
import { useOrderedSites } from "@/sites/hooks/useOrderedSites";
import { filterByName, siteOrderSchema, type SiteOrder } from "@/sites/siteOrder";
import type { Site } from "@/sites/siteSchema";
import { InlineNotice } from "@/ui/InlineNotice";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { SiteListFooter } from "./SiteListFooter";
import { SiteMenu } from "./SiteMenu";
import { SiteRow } from "./SiteRow";
import type { SwipeableRef } from "./SwipeToDelete";

export function SiteList() {
  const { t } = useTranslation();
  const { sitePreferences, siteRefresher, userLocation } = useStores();
  const { order } = useSnapshot(sitePreferences.state);
  const { sites, origin } = useOrderedSites();
  const getConditions = useConditionsLookup();
  const isOffline = useIsOffline();
  const [query, setQuery] = useState("");
  const [isPullRefreshing, setIsPullRefreshing] = useState(false);
  const [menuSite, setMenuSite] = useState<Site | null>(null);
  const openRowRef = useRef<SwipeableRef>(null);

  const handleSwipeOpen = useCallback((swipeableRef: SwipeableRef) => {
    if (openRowRef.current !== swipeableRef) openRowRef.current?.current?.close();
    openRowRef.current = swipeableRef;
    // A swipe that starts slowly has also counted as a long press.
    setMenuSite(null);
  }, []);

  const prioritizeVisibleRows = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Site>[] }) =>
      siteRefresher.setVisibleSites(viewableItems.map(({ item }) => item.id)),
    [siteRefresher],
  );

  function changeOrder(nextOrder: SiteOrder): void {
    sitePreferences.setOrder(nextOrder);
    if (nextOrder === "nearest") void userLocation.requestPermission();
  }

  async function handlePullRefresh(): Promise<void> {
    setIsPullRefreshing(true);
    await siteRefresher.checkForUpdates();
    setIsPullRefreshing(false);
  }

  const header = (
    <>
      <SearchField query={query} onChange={setQuery} />
      <SegmentedControl
        label={t("sites.list.orderLabel")}
        options={siteOrderSchema.options.map((value) => ({
          value,
          label: t(`sites.list.orders.${value}`),
        }))}
        value={order}
        onChange={changeOrder}
      />
      {isOffline && (
        <InlineNotice icon="offline" color="warning">
          {t("sites.list.offline")}
        </InlineNotice>
      )}
      {origin?.isChartCenter && (
        <InlineNotice icon="locationOff">{t("sites.list.fromChartCenter")}</InlineNotice>
      )}
    </>
  );

  return (
    <>
      <VirtualSiteList
        sites={filterByName(sites, query)}
        header={header}
        ListFooterComponent={SiteListFooter}
        renderRow={(site) => (
          <SiteRow
            site={site}
            conditions={getConditions(site)}
            distanceM={origin && getDistance(origin.position, site)}
            onOpenMenu={setMenuSite}
            onSwipeOpen={handleSwipeOpen}
          />
        )}
        onViewableItemsChanged={prioritizeVisibleRows}
        refreshing={isPullRefreshing}
        onRefresh={handlePullRefresh}
      />
      {menuSite && <SiteMenu site={menuSite} onClose={() => setMenuSite(null)} />}
    </>
  );
}
