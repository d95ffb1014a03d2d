import { symbolCircle, symbolDiamond, symbolSquare, symbolTriangle } from "d3-shape";
import type { MarkerStyle } from "@/sites/components/graphs/GraphMarker";
import type { SiteConditions } from "@/sites/conditions/siteConditions";
import { useConditionsLookup } from "@/sites/hooks/useConditionsLookup";
import { useRefreshPriority } from "@/sites/hooks/useRefreshPriority";
import type { Site } from "@/sites/siteSchema";
import { useTheme } from "@/ui/theme";

const MARKER_SHAPES = [symbolCircle, symbolSquare, symbolTriangle, symbolDiamond];

export interface ComparedSite extends SiteConditions {
  site: Site;
  marker: MarkerStyle;
}

/** Gives each site its conditions, and its own colour and marker shape. */
export function useComparedSites(sites: Site[]): ComparedSite[] {
  const { seriesColors } = useTheme();
  const getConditions = useConditionsLookup();
  useRefreshPriority(sites);
  return sites.map((site, index) => ({
    ...getConditions(site),
    site,
    marker: { color: seriesColors[index], shape: MARKER_SHAPES[index] },
  }));
}
