import { Image } from "expo-image";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { buildLandPath, LAND_PATH_SIZE } from "@/offline/thumbnails/landPath";
import { getThumbnailFrame } from "@/offline/thumbnails/thumbnailFrame";
import { buildWaterImageUri } from "@/offline/thumbnails/waterImage";
import { logger } from "@/services/logger";
import { useStores } from "@/services/storesContext";
import { RADII, useTheme } from "@/ui/theme";
import type { BoundingBox } from "@core/geography";

interface AreaThumbnailProps {
  bounds: BoundingBox;
  size: number;
  /** A change of this value draws the thumbnail again from the cache. */
  revision?: number;
}

/** The area's cached visibility under its coastline. Decorative. */
export function AreaThumbnail({ bounds, size, revision }: AreaThumbnailProps) {
  const stores = useStores();
  const { colors } = useTheme();
  const [drawing, setDrawing] = useState<{ landPath: string; waterUri: string | null }>();
  const [west, south, east, north] = bounds;

  useEffect(() => {
    let isCurrent = true;
    async function drawThumbnail(): Promise<void> {
      const frame = getThumbnailFrame([west, south, east, north]);
      const landPath = await buildLandPath(frame, stores.basemap.readTile);
      const waterUri = await buildWaterImageUri(frame, stores, colors.water);
      if (isCurrent) setDrawing({ landPath, waterUri });
    }
    drawThumbnail().catch((error: unknown) => logger.warn("area thumbnail failed", error));
    return () => {
      isCurrent = false;
    };
  }, [stores, colors.water, west, south, east, north, revision]);

  return (
    <View
      aria-hidden
      style={[styles.frame, { width: size, height: size, backgroundColor: colors.water }]}
    >
      {drawing?.waterUri && (
        <Image
          source={{ uri: drawing.waterUri }}
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      )}
      {drawing && (
        <Svg viewBox={`0 0 ${LAND_PATH_SIZE} ${LAND_PATH_SIZE}`} style={StyleSheet.absoluteFill}>
          {/* The fill is drawn last, to cover the strokes along the edges of the basemap tiles. */}
          <Path
            d={drawing.landPath}
            fill="none"
            stroke={colors.coastline}
            strokeWidth={1.2}
            strokeLinejoin="round"
          />
          <Path d={drawing.landPath} fill={colors.land} />
        </Svg>
      )}
      <View style={[StyleSheet.absoluteFill, styles.border, { borderColor: colors.divider }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.control, overflow: "hidden" },
  border: { borderRadius: RADII.control, borderWidth: StyleSheet.hairlineWidth },
});
