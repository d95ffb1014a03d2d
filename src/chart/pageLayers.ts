import { t } from "i18next";
import { formatLength, joinQuantity } from "@/i18n/quantities";
import type { UnitSystem } from "@/i18n/units";
import type { ActiveLayersState } from "@/layers/activeLayers";
import { findMaxZoom } from "@/layers/layerCatalog";
import type { Layer } from "@core/apiSchemas";
import type { ChartLayers } from "@core/chartMessages";
import type { LayerId } from "@core/layers";
import { CONTOUR_LEVELS_M } from "@core/visibility";

interface PageLayerInputs
  extends
    Pick<ActiveLayersState, "overlayId" | "overlayDate" | "visibilityDate">,
    Pick<ChartLayers, "motion" | "tileRevision"> {
  catalogLayers: readonly Pick<Layer, "id" | "maxZoom">[];
  hasContours: boolean;
  isBathymetryShaded: boolean;
  isOffline: boolean;
  units: UnitSystem;
}

export function buildPageLayers(inputs: PageLayerInputs): ChartLayers {
  const { overlayId, overlayDate, visibilityDate, motion, tileRevision } = inputs;
  const getMaxZoom = (layerId: LayerId) => findMaxZoom(inputs.catalogLayers, layerId);
  const levels = CONTOUR_LEVELS_M.map((visibilityM) => {
    const length = joinQuantity(formatLength(visibilityM, inputs.units));
    // Over another overlay, a line labelled with a bare length reads as a depth contour.
    const label = overlayId === "vis" ? length : t("chart.contourLabel", { length });
    return { visibilityM, label };
  });
  // The page hatches an overlay without a date. Hatching means "not saved", so it is for offline only.
  const hasOverlay = overlayDate !== null || inputs.isOffline;

  return {
    overlay: hasOverlay
      ? { layerId: overlayId, date: overlayDate, maxZoom: getMaxZoom(overlayId) }
      : null,
    contours:
      inputs.hasContours && visibilityDate
        ? { date: visibilityDate, maxZoom: getMaxZoom("vis"), levels }
        : null,
    bathymetry: { maxZoom: getMaxZoom("bathy"), isShaded: inputs.isBathymetryShaded },
    motion,
    tileRevision,
  };
}
