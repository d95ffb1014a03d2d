import { Image } from "expo-image";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { LAYER_THUMBNAILS } from "@/layers/layerThumbnails";
import { Text } from "@/ui/Text";
import { RADII, SPACING } from "@/ui/theme";
import type { LayerId } from "@core/layers";

/** With larger text, the name needs the width of the thumbnail. */
const MAX_THUMBNAIL_FONT_SCALE = 1.6;

interface LayerSummaryProps extends PropsWithChildren {
  layerId: LayerId;
  details: string;
}

/** A layer's thumbnail, name and details. `children` is the accessory at the end of the row. */
export function LayerSummary({ layerId, details, children }: LayerSummaryProps) {
  const { t } = useTranslation();
  const hasThumbnail = useWindowDimensions().fontScale <= MAX_THUMBNAIL_FONT_SCALE;
  return (
    <View style={styles.row}>
      {hasThumbnail && <Image source={LAYER_THUMBNAILS[layerId]} alt="" style={styles.thumbnail} />}
      <View style={styles.titles}>
        <Text variant="headline">{t(`common.layerNames.${layerId}`)}</Text>
        <Text variant="secondary">{details}</Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingTop: SPACING.md },
  thumbnail: { width: 52, height: 52, borderRadius: RADII.control },
  titles: { flex: 1 },
});
