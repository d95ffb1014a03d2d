// The bundled basemap is a PMTiles archive of Web Mercator vector tiles.
export const BASEMAP_MAX_ZOOM = 7;

/** The vector layer of land polygons. */
export const BASEMAP_LAND_LAYER = "land";

/** The vector layer of town points, with the properties `name` and `population`. */
export const BASEMAP_TOWN_LAYER = "towns";
