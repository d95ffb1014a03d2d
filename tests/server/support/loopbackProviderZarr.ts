// Generates Zarr v2 stores in the layout of Copernicus Marine.
import { getSampleDegrees, type GridAxes, type GridAxis } from "@server/sources/sourceGrid";
import { range } from "es-toolkit";
import { registry } from "zarrita";

const COMPRESSOR = { id: "blosc", cname: "lz4", clevel: 5, shuffle: 1, blocksize: 0 };
const blosc = (await registry.get("blosc")()).fromConfig(COMPRESSOR);

/** Returns a variable's value at a position, or NaN for no data. */
export type Field = (lat: number, lon: number) => number;

export const FLOAT32_PACKING = { dtype: "<f4", fillValue: -999, scale: 1, offset: 0 };
export const KELVIN_PACKING = { dtype: "<i2", fillValue: -32768, scale: 0.01, offset: 273.15 };

export interface StoreLayout {
  axes: GridAxes;
  chunkShape: [rowCount: number, columnCount: number];
  packing: typeof FLOAT32_PACKING;
  /** Only the highest elevation has chunks. */
  elevations?: number[];
}

function compressValues(values: Float32Array | Int16Array): Promise<Uint8Array> {
  return blosc.encode(new Uint8Array(values.buffer));
}

function listCoordinates(axis: GridAxis): number[] {
  return range(axis.sampleCount).map((index) => getSampleDegrees(axis, index));
}

function packChunk(field: Field, layout: StoreLayout, firstRow: number, firstColumn: number) {
  const { dtype, fillValue, scale, offset } = layout.packing;
  const [rowCount, columnCount] = layout.chunkShape;
  const values = new (dtype === "<f4" ? Float32Array : Int16Array)(rowCount * columnCount);
  for (let row = 0; row < rowCount; row++) {
    const lat = getSampleDegrees(layout.axes.latitude, firstRow + row);
    for (let column = 0; column < columnCount; column++) {
      const lon = getSampleDegrees(layout.axes.longitude, firstColumn + column);
      const scaledValue = (field(lat, lon) - offset) / scale;
      const packedValue = dtype === "<f4" ? scaledValue : Math.round(scaledValue);
      values[row * columnCount + column] = Number.isNaN(packedValue) ? fillValue : packedValue;
    }
  }
  return values;
}

/** Returns the chunks of one plane by "row.column", without those that hold only fill values. */
async function encodePlane(field: Field, layout: StoreLayout) {
  const [rowCount, columnCount] = layout.chunkShape;
  const fillValue = Math.fround(layout.packing.fillValue);
  const chunks = new Map<string, Uint8Array>();
  for (const row of range(0, layout.axes.latitude.sampleCount, rowCount)) {
    for (const column of range(0, layout.axes.longitude.sampleCount, columnCount)) {
      const values = packChunk(field, layout, row, column);
      if (values.every((value) => value === fillValue)) continue;
      chunks.set(`${row / rowCount}.${column / columnCount}`, await compressValues(values));
    }
  }
  return chunks;
}

/** `timeSteps` holds one field per variable for each step. Returns the files by their keys. */
export async function buildZarrStore(
  variables: string[],
  timeSteps: Field[][],
  layout: StoreLayout,
): Promise<Map<string, Uint8Array | string>> {
  const { axes, chunkShape, packing, elevations } = layout;
  const files = new Map<string, Uint8Array | string>();
  const metadata = {};
  const addArray = (name: string, zarray: object, zattrs: object) => {
    metadata[`${name}/.zarray`] = { zarr_format: 2, order: "C", compressor: COMPRESSOR, ...zarray };
    metadata[`${name}/.zattrs`] = zattrs;
  };

  const coordinates = {
    ...(elevations && { elevation: elevations }),
    latitude: listCoordinates(axes.latitude),
    longitude: listCoordinates(axes.longitude),
  };
  for (const [name, values] of Object.entries(coordinates)) {
    const shape = [values.length];
    const zarray = { dtype: "<f4", fill_value: "NaN", shape, chunks: shape };
    addArray(name, zarray, { _ARRAY_DIMENSIONS: [name] });
    files.set(`${name}/0`, await compressValues(Float32Array.from(values)));
  }

  const planes = new Map<Field, Map<string, Uint8Array>>();
  for (const field of new Set(timeSteps.flat())) {
    planes.set(field, await encodePlane(field, layout));
  }

  const surfaceKey = elevations ? `${elevations.indexOf(Math.max(...elevations))}.` : "";
  variables.forEach((variable, variableIndex) => {
    const zarray = {
      dtype: packing.dtype,
      fill_value: packing.fillValue,
      shape: [timeSteps.length, ...Object.values(coordinates).map(({ length }) => length)],
      chunks: [1, ...(elevations ? [1] : []), ...chunkShape],
    };
    addArray(variable, zarray, {
      _ARRAY_DIMENSIONS: ["time", ...Object.keys(coordinates)],
      scale_factor: packing.scale,
      add_offset: packing.offset,
    });
    timeSteps.forEach((fields, timeIndex) => {
      for (const [chunkKey, bytes] of planes.get(fields[variableIndex]) ?? []) {
        files.set(`${variable}/${timeIndex}.${surfaceKey}${chunkKey}`, bytes);
      }
    });
  });

  return files.set(".zmetadata", JSON.stringify({ zarr_consolidated_format: 1, metadata }));
}
