import bathy from "@assets/thumbnails/bathy.jpg";
import chl from "@assets/thumbnails/chl.jpg";
import currents from "@assets/thumbnails/currents.jpg";
import sst from "@assets/thumbnails/sst.jpg";
import truecolor from "@assets/thumbnails/truecolor.jpg";
import vis from "@assets/thumbnails/vis.jpg";
import type { LayerId } from "@core/layers";

/** The asset id of each layer's thumbnail. */
export const LAYER_THUMBNAILS: Record<LayerId, number> = {
  vis,
  sst,
  chl,
  truecolor,
  currents,
  bathy,
};
