import { posix } from "node:path";
import * as zarr from "zarrita";
import { z } from "zod";
import type { CopernicusClient } from "./copernicusClient";

const BLOSC_HEADER_LENGTH = 16;
const BLOSC_COMPRESSED_LENGTH_OFFSET = 12;

const consolidatedMetadataSchema = z.object({
  metadata: z.record(
    z.string(),
    z.looseObject({ compressor: z.looseObject({ id: z.string() }).nullish() }),
  ),
});

export type ZarrArray = zarr.Array<zarr.NumberDataType, zarr.AsyncReadable>;
export type ZarrChunk = zarr.Chunk<zarr.NumberDataType>;

export interface ZarrStore {
  openArray(name: string): Promise<ZarrArray>;
}

class AbsentChunkError extends Error {
  override name = "AbsentChunkError";
}

/** The Blosc decoder ignores its own errors and returns arbitrary values for a truncated chunk. */
function validateBloscChunk(bytes: Buffer): Buffer {
  const hasHeader = bytes.length >= BLOSC_HEADER_LENGTH;
  if (!hasHeader || bytes.readUInt32LE(BLOSC_COMPRESSED_LENGTH_OFFSET) !== bytes.length) {
    throw new Error(`chunk of ${bytes.length} bytes is truncated or is not Blosc data`);
  }
  return bytes;
}

/** Opens a Zarr v2 store by its consolidated metadata. */
export async function openZarrStore(
  client: CopernicusClient,
  storeUrl: string,
): Promise<ZarrStore> {
  const metadataUrl = `${storeUrl}/.zmetadata`;
  const { metadata } = await client.downloadJson(metadataUrl, consolidatedMetadataSchema);

  async function downloadChunk(key: string): Promise<Uint8Array> {
    const [arrayName] = key.split("/");
    const isBlosc = metadata[`${arrayName}/.zarray`].compressor?.id === "blosc";
    const chunkBytes = await client.downloadIfPresent(`${storeUrl}/${key}`, (bytes) =>
      isBlosc ? validateBloscChunk(bytes) : bytes,
    );
    // zarrita would fill an absent chunk itself, with zeros if the array has no fill value.
    if (!chunkBytes) throw new AbsentChunkError(`chunk ${key} is absent (HTTP 403 or 404)`);
    return chunkBytes;
  }

  const root = zarr.root<zarr.AsyncReadable>({
    async get(path) {
      const key = path.slice(1);
      if (!posix.basename(key).startsWith(".")) return downloadChunk(key);
      return key in metadata ? Buffer.from(JSON.stringify(metadata[key])) : undefined;
    },
  });

  return {
    async openArray(name) {
      const array = await zarr.open.v2(root.resolve(name), { kind: "array" });
      const { dtype } = array;
      if (!array.is("number")) throw new Error(`${name} must be numeric, received dtype ${dtype}`);
      return array;
    },
  };
}

/** Resolves to undefined for a chunk that is not stored because it holds only fill values. */
export async function readChunk(
  array: ZarrArray,
  chunkCoordinates: number[],
): Promise<ZarrChunk | undefined> {
  try {
    const chunk = await array.getChunk(chunkCoordinates);
    const expectedLength = array.chunks.reduce((product, length) => product * length);
    if (chunk.data.length !== expectedLength) {
      throw new Error(`chunk must have ${expectedLength} values, received ${chunk.data.length}`);
    }
    return chunk;
  } catch (error) {
    if (error instanceof AbsentChunkError) return undefined;
    throw error;
  }
}
