// The byte layout is specified in docs/tile-format.md.
import { gunzipSync } from "fflate";
import { TILE_CELL_COUNT } from "./valueGrid";

const VALUE_TILE_FORMAT_VERSION = 1;
export const MAX_AGE_DAYS = 5;

const SIGNATURE = [0x50, 0x48, 0x56, 0x54]; // "PHVT"
const VERSION_OFFSET = 4;
const BAND_COUNT_OFFSET = 5;
const HEADER_LENGTH = 8;

const AGE_DAYS_MASK = 0b0111;
const DILATED_BIT = 0b1000;

const GZIP_SIGNATURE = [0x1f, 0x8b];
const MIN_GZIP_LENGTH = 18;

export interface BandPlanes {
  lowBytes: Uint8Array;
  highBytes: Uint8Array;
}

/** `bands` and `flags` are views into `payload`, so reading one cell needs no pass over the tile. */
export interface ValueTile {
  /** The uncompressed tile. Its gzip stream is the stored and served form. */
  payload: Uint8Array;
  bands: BandPlanes[];
  flags: Uint8Array;
}

export class InvalidTileError extends Error {
  override name = "InvalidTileError";
}

function getPayloadLength(bandCount: number): number {
  return HEADER_LENGTH + (2 * bandCount + 1) * TILE_CELL_COUNT;
}

function startsWithBytes(bytes: Uint8Array, prefix: number[]): boolean {
  return prefix.every((byte, index) => bytes[index] === byte);
}

function createTileViews(payload: Uint8Array, bandCount: number): ValueTile {
  const getPlane = (planeIndex: number) => {
    const offset = HEADER_LENGTH + planeIndex * TILE_CELL_COUNT;
    return payload.subarray(offset, offset + TILE_CELL_COUNT);
  };
  const bands = Array.from({ length: bandCount }, (_, bandIndex) => ({
    lowBytes: getPlane(2 * bandIndex),
    highBytes: getPlane(2 * bandIndex + 1),
  }));
  return { payload, bands, flags: getPlane(2 * bandCount) };
}

/** Creates a tile in which no cell has data. */
export function createValueTile(bandCount: number): ValueTile {
  const payload = new Uint8Array(getPayloadLength(bandCount));
  payload.set(SIGNATURE);
  payload[VERSION_OFFSET] = VALUE_TILE_FORMAT_VERSION;
  payload[BAND_COUNT_OFFSET] = bandCount;
  return createTileViews(payload, bandCount);
}

/** Parses an uncompressed tile without copying it. */
export function parseValueTile(payload: Uint8Array): ValueTile {
  if (!startsWithBytes(payload, SIGNATURE)) {
    throw new InvalidTileError("payload does not start with the value tile signature");
  }
  const version = payload[VERSION_OFFSET];
  if (version !== VALUE_TILE_FORMAT_VERSION) {
    throw new InvalidTileError(
      `format version must be ${VALUE_TILE_FORMAT_VERSION}, received ${version}`,
    );
  }
  const bandCount = payload[BAND_COUNT_OFFSET];
  const expectedLength = getPayloadLength(bandCount);
  if (payload.length !== expectedLength) {
    throw new InvalidTileError(
      `payload length must be ${expectedLength}, received ${payload.length}`,
    );
  }
  return createTileViews(payload, bandCount);
}

/** Detects an empty, truncated or foreign body from the gzip header and trailer, without inflating. */
export function hasValueTileFraming(gzipBytes: Uint8Array, bandCount: number): boolean {
  if (gzipBytes.length < MIN_GZIP_LENGTH || !startsWithBytes(gzipBytes, GZIP_SIGNATURE)) {
    return false;
  }
  // RFC 1952: the last four bytes hold the uncompressed length, little-endian.
  const view = new DataView(gzipBytes.buffer, gzipBytes.byteOffset, gzipBytes.length);
  return view.getUint32(gzipBytes.length - 4, true) === getPayloadLength(bandCount);
}

/** Inflates and parses a stored tile. */
export function decodeValueTile(gzipBytes: Uint8Array, bandCount: number): ValueTile {
  // fflate allocates the length in the trailer, which is arbitrary in a truncated stream.
  if (!hasValueTileFraming(gzipBytes, bandCount)) {
    throw new InvalidTileError(`gzipBytes is not a complete tile with bandCount ${bandCount}`);
  }
  return parseValueTile(gunzipSync(gzipBytes));
}

export function readCellCode(band: BandPlanes, cellIndex: number): number {
  return band.lowBytes[cellIndex] | (band.highBytes[cellIndex] << 8);
}

export function writeCellCode(band: BandPlanes, cellIndex: number, code: number): void {
  band.lowBytes[cellIndex] = code & 0xff;
  band.highBytes[cellIndex] = code >> 8;
}

export function packCellFlags(ageDays: number, isDilated: boolean): number {
  return isDilated ? ageDays | DILATED_BIT : ageDays;
}

export function getAgeDays(cellFlags: number): number {
  return cellFlags & AGE_DAYS_MASK;
}

export function isDilatedCell(cellFlags: number): boolean {
  return (cellFlags & DILATED_BIT) !== 0;
}
