import { isEqual } from "es-toolkit";
import * as zarr from "zarrita";
import { z } from "zod";
import { getSampleDegrees, type GridAxis, type GridFactory, type SourceGrid } from "../sourceGrid";
import { readBand } from "./zarrBand";
import type { ZarrArray, ZarrStore } from "./zarrStore";

/** How far a coordinate may lie from its evenly spaced position, in steps. */
const SPACING_TOLERANCE = 0.25;

const SURFACE_DIMENSIONS = ["time", "latitude", "longitude"];
const VOLUME_DIMENSIONS = ["time", "elevation", "latitude", "longitude"];

async function readCoordinates(store: ZarrStore, name: string): Promise<number[]> {
  const { data } = await zarr.get(await store.openArray(name));
  return Array.from(data);
}

async function readAxis(store: ZarrStore, name: string): Promise<GridAxis> {
  const coordinates = await readCoordinates(store, name);
  const sampleCount = coordinates.length;
  const stepDegrees = (coordinates[sampleCount - 1] - coordinates[0]) / (sampleCount - 1);
  const axis = { firstDegrees: coordinates[0], stepDegrees, sampleCount };

  const toleranceDegrees = Math.abs(stepDegrees) * SPACING_TOLERANCE;
  const isEvenlySpaced = coordinates.every(
    (degrees, index) => Math.abs(degrees - getSampleDegrees(axis, index)) < toleranceDegrees,
  );
  if (!isEvenlySpaced) throw new Error(`${name} coordinates are not evenly spaced`);
  return axis;
}

async function findSurfacePlane(store: ZarrStore, array: ZarrArray, timeIndex: number) {
  const dimensions = z.array(z.string()).parse(array.attrs._ARRAY_DIMENSIONS);
  if (isEqual(dimensions, SURFACE_DIMENSIONS)) return [timeIndex];
  if (!isEqual(dimensions, VOLUME_DIMENSIONS)) {
    throw new Error(`${array.path} has unsupported dimensions ${dimensions.join(", ")}`);
  }

  const elevations = await readCoordinates(store, "elevation");
  return [timeIndex, elevations.indexOf(Math.max(...elevations))];
}

/** Reads the sea surface at one time step, with one band per variable. */
export async function readGrid(
  store: ZarrStore,
  variables: string[],
  timeIndex: number,
  createGrid: GridFactory,
): Promise<SourceGrid> {
  const [latitude, longitude] = await Promise.all([
    readAxis(store, "latitude"),
    readAxis(store, "longitude"),
  ]);
  const grid = createGrid({ latitude, longitude }, variables.length);

  for (const [bandIndex, variable] of variables.entries()) {
    const array = await store.openArray(variable);
    await readBand(array, await findSurfacePlane(store, array, timeIndex), grid.bands[bandIndex]);
  }
  return grid;
}
