// The functions that the page calls in its tile worker.
import type { ContourLevel } from "@core/chartMessages";
import type { ColorRamp } from "@core/colorRamps";
import type { TileCoordinates } from "@core/tileCoordinates";
import { transfer } from "comlink";
import type { AvailableTile, FieldRequest, ValueTileKey } from "../tiles/tileTypes";
import { colorSamples, type ColorInput, type Pixels } from "./coloring";
import { buildContourFeatures } from "./contourFeatures";
import { buildArrowFeatures, buildParticleMesh } from "./currentSymbols";
import { sampleFeatheredField, sampleField } from "./fieldSampling";
import { createLandPredicate } from "./landPredicate";
import { encodeTerrain, shadeSeabed } from "./seabed";
import { getTileCells } from "./tileCells";
import { getValueSpread } from "./valueSpread";

const CONTOUR_SMOOTHING_SAMPLES = 3;

function transferPixels(pixels: Pixels): Pixels {
  return transfer(pixels, [pixels.buffer]);
}

function sampleValues(request: FieldRequest): Float32Array {
  return sampleField(request).planes[0];
}

function sampleColorInput(request: FieldRequest, isEnlarged: boolean): ColorInput {
  const { layerId } = request.tiles[0].key;
  const { planes, validity } =
    isEnlarged && layerId !== "bathy" ? sampleFeatheredField(request) : sampleField(request);
  if (layerId !== "currents") return { values: planes[0], ageDays: planes[1], validity };

  const [eastwardMs, northwardMs, ageDays] = planes;
  const speedsMs = eastwardMs.map((value, index) =>
    Math.sqrt(value * value + northwardMs[index] * northwardMs[index]),
  );
  return { values: speedsMs, ageDays, validity };
}

export const tileJobs = {
  /** Decodes the tile into the worker's cache, and throws if it is corrupt. */
  decodeTile: (tile: AvailableTile<ValueTileKey>) => void getTileCells(tile),

  renderColors: (request: FieldRequest, ramp: ColorRamp, isEnlarged: boolean) =>
    transferPixels(colorSamples(sampleColorInput(request, isEnlarged), ramp)),

  renderHillshade: (request: FieldRequest) =>
    transferPixels(shadeSeabed(sampleValues(request), request.grid)),

  /** Returns null if a depth is unknown, because any substitute would draw a false cliff. */
  renderTerrain(request: FieldRequest) {
    const depthsM = sampleValues(request);
    return depthsM.includes(NaN) ? null : transferPixels(encodeTerrain(depthsM));
  },

  buildContours(
    request: FieldRequest,
    levels: ContourLevel[],
    basemapTiles: AvailableTile<TileCoordinates>[],
  ) {
    const field = sampleField(request, CONTOUR_SMOOTHING_SAMPLES);
    return buildContourFeatures(field, request.grid, levels, createLandPredicate(basemapTiles));
  },

  buildParticles: (request: FieldRequest) => buildParticleMesh(sampleField(request), request.grid),

  buildArrows: (request: FieldRequest, basemapTiles: AvailableTile<TileCoordinates>[]) =>
    buildArrowFeatures(sampleField(request), request.grid, createLandPredicate(basemapTiles)),

  measureSpread: (request: FieldRequest) => getValueSpread(sampleValues(request)),

  answerPing: () => true,
};

export type TileJobs = typeof tileJobs;
