import { constants, type ZlibOptions } from "node:zlib";
import type { ValueLayerId } from "@core/layers";

/** Level 6 makes tiles about a tenth smaller in three times the CPU time. */
const FAST_DEFLATE: ZlibOptions = { level: 3 };
/** Raw observations repeat only as runs. Matching runs alone is as small and much faster. */
const RUN_LENGTH_DEFLATE: ZlibOptions = { strategy: constants.Z_RLE };

interface LayerRules {
  isDilated: boolean;
  /** The source covers land too, with values of zero or less where it is above sea level. */
  isLandRemoved: boolean;
  compression: ZlibOptions;
}

export const LAYER_RULES: Record<ValueLayerId, LayerRules> = {
  vis: { isDilated: true, isLandRemoved: false, compression: RUN_LENGTH_DEFLATE },
  sst: { isDilated: true, isLandRemoved: false, compression: FAST_DEFLATE },
  chl: { isDilated: true, isLandRemoved: false, compression: FAST_DEFLATE },
  currents: { isDilated: false, isLandRemoved: false, compression: FAST_DEFLATE },
  bathy: { isDilated: false, isLandRemoved: true, compression: FAST_DEFLATE },
};
