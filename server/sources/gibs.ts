import { hasJpegFraming } from "@core/jpeg";
import { LAYER_DEFINITIONS } from "@core/layers";
import { describeError } from "@server/describeError";
import type { HttpClient } from "./httpClient";
import type { ImagerySource } from "./imagerySource";

const GIBS_LAYER_IDS = [
  "VIIRS_NOAA21_CorrectedReflectance_TrueColor",
  "VIIRS_NOAA20_CorrectedReflectance_TrueColor",
];
const TILE_MATRIX_SET = "GoogleMapsCompatible_Level9";

function validateJpeg(bytes: Buffer): Buffer {
  if (!hasJpegFraming(bytes)) throw new Error("the body is not a complete JPEG");
  return bytes;
}

export function createGibsSource(baseUrl: string, httpClient: HttpClient): ImagerySource {
  return {
    sourceName: "NASA GIBS",
    maxZoom: LAYER_DEFINITIONS.truecolor.maxZoom,
    productIds: GIBS_LAYER_IDS,

    async fetchTile({ productId, date, z, x, y }) {
      // WMTS puts the row before the column.
      const tilePath = `${z}/${y}/${x}.jpeg`;
      const url = `${baseUrl}/${productId}/default/${date}/${TILE_MATRIX_SET}/${tilePath}`;
      try {
        return await httpClient.download(url, validateJpeg, [404]);
      } catch (error) {
        // The row and column locate a user's view, so the logged error has neither them nor a cause.
        throw new Error(describeError(error).replace(tilePath, `${z}/{y}/{x}.jpeg`));
      }
    },
  };
}
