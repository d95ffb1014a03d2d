import { useEffect, useEffectEvent } from "react";
import { useSnapshot } from "valtio";
import { useIsOffline } from "@/api/useIsOffline";
import { buildPageLayers } from "@/chart/pageLayers";
import { MAX_OPACITY_PERCENT } from "@/layers/layerSelection";
import { useStores } from "@/services/storesContext";
import { useUnits } from "@/settings/hooks/useUnits";
import { useTheme } from "@/ui/theme";
import type { AppMessage, ChartLayers, ChartMarkers, ChartTheme } from "@core/chartMessages";
import { useChartMotion } from "./useChartMotion";

/** Posts `message` when its content changes, and again after every load of the page. */
function usePostedMessage(message: AppMessage): void {
  const { chartPage } = useStores();
  const { loadCount } = useSnapshot(chartPage.state);
  const postMessage = useEffectEvent(() => chartPage.postMessage(message));
  const content = JSON.stringify(message);
  useEffect(() => postMessage(), [content, loadCount]);
}

function usePageTheme(): ChartTheme {
  const { isDark, colors } = useTheme();
  const { land, coastline, water, accent, selection } = colors;
  return { isDark, land, coastline, water, accent, selection, townLabel: colors.textSecondary };
}

function usePageLayers(): ChartLayers {
  const { activeLayers, layerSelection, catalog, tileLoader } = useStores();
  const { overlayId, overlayDate, visibilityDate } = useSnapshot(activeLayers.state);
  const { hasContours, isBathymetryShaded } = useSnapshot(layerSelection.state);
  return buildPageLayers({
    overlayId,
    overlayDate,
    visibilityDate,
    hasContours,
    isBathymetryShaded,
    catalogLayers: useSnapshot(catalog.state).layers,
    isOffline: useIsOffline(),
    tileRevision: useSnapshot(tileLoader.state).tileRevision,
    units: useUnits(),
    motion: useChartMotion(),
  });
}

function usePageOpacity() {
  const { activeLayers, layerSelection } = useStores();
  const { overlayId } = useSnapshot(activeLayers.state);
  const { opacityPercents } = useSnapshot(layerSelection.state);
  return {
    overlay: opacityPercents[overlayId] / MAX_OPACITY_PERCENT,
    bathymetry: opacityPercents.bathy / MAX_OPACITY_PERCENT,
  };
}

function usePageMarkers(): ChartMarkers {
  const { sites, chartSheet, userLocation } = useStores();
  const { sheet } = useSnapshot(chartSheet.state);
  return {
    sites: useSnapshot(sites.state).sites.map(({ id, name, lat, lon }) => ({ id, name, lat, lon })),
    selectedPosition: sheet?.kind === "readout" ? sheet.position : null,
    userPosition: useSnapshot(userLocation.state).position,
  };
}

/** Keeps the page in step with the app. The camera is restored by the bridge. */
export function usePageState(): void {
  usePostedMessage({ type: "setOpacity", ...usePageOpacity() });
  usePostedMessage({ type: "setLayer", layers: usePageLayers() });
  usePostedMessage({ type: "setMarkers", markers: usePageMarkers() });
  usePostedMessage({ type: "setTheme", theme: usePageTheme() });
}
