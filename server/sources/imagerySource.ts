import type { DataDate } from "@core/dataDates";
import type { TileCoordinates } from "@core/tileCoordinates";

/** A tile of the Web Mercator grid. */
export interface ImageryTileRequest extends TileCoordinates {
  productId: string;
  date: DataDate;
}

/** The source of the `truecolor` layer. */
export interface ImagerySource {
  /** Shown to users as the layer's source. */
  sourceName: string;
  maxZoom: number;
  /** In order of preference. All tiles of a day come from the first product that has the day. */
  productIds: readonly string[];
  /**
   * Resolves to a 256 px JPEG, or to undefined when the product has no imagery for the date.
   * Errors are logged, so their messages must not contain the tile's `x` or `y`.
   */
  fetchTile(request: ImageryTileRequest): Promise<Uint8Array | undefined>;
}
