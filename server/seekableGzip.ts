// A standard gzip stream whose blocks can also be inflated one by one, as in dictzip. The header's
// extra field lists where they start. A point query thus reads a few blocks instead of a whole tile.
import { constants, crc32, deflateRawSync, inflateRawSync, type ZlibOptions } from "node:zlib";
import { range } from "es-toolkit";

/** Uncompressed bytes per block. Shorter blocks are faster to read and slower to compress. */
const BLOCK_LENGTH = 16_384;

/** RFC 1952: the signature, the deflate method, the FEXTRA flag, no timestamp and an unknown OS. */
const FIXED_HEADER = Buffer.of(0x1f, 0x8b, 8, 4, 0, 0, 0, 0, 0, 255);
const SUBFIELD_ID = Buffer.from("PH");
const SUBFIELD_HEADER_LENGTH = 4;
const FINAL_EMPTY_BLOCK = Buffer.of(3, 0);

/** The index holds the stream offset of each block and then the end of the last, as uint32. */
const INDEX_OFFSET = 16;
const INDEX_ENTRY_LENGTH = 4;

export interface ByteRange {
  offset: number;
  length: number;
}

function encodeUint(value: number, byteLength: number): Buffer {
  const bytes = Buffer.alloc(byteLength);
  bytes.writeUIntLE(value, 0, byteLength);
  return bytes;
}

function getIndexEntryOffset(blockIndex: number): number {
  return INDEX_OFFSET + blockIndex * INDEX_ENTRY_LENGTH;
}

export function getHeaderLength(payloadLength: number): number {
  return getIndexEntryOffset(Math.ceil(payloadLength / BLOCK_LENGTH) + 1);
}

function encodeHeader(blocks: Buffer[], headerLength: number): Buffer {
  const blockOffsets = [headerLength];
  blocks.forEach((block, index) => blockOffsets.push(blockOffsets[index] + block.length));

  const indexLength = headerLength - INDEX_OFFSET;
  return Buffer.concat([
    FIXED_HEADER,
    encodeUint(SUBFIELD_HEADER_LENGTH + indexLength, 2),
    SUBFIELD_ID,
    encodeUint(indexLength, 2),
    ...blockOffsets.map((offset) => encodeUint(offset, INDEX_ENTRY_LENGTH)),
  ]);
}

export function compressSeekable(payload: Uint8Array, options?: ZlibOptions): Buffer {
  const blocks = range(0, payload.length, BLOCK_LENGTH).map((offset) =>
    deflateRawSync(payload.subarray(offset, offset + BLOCK_LENGTH), {
      ...options,
      // Ends the block on a byte boundary without ending the stream.
      finishFlush: constants.Z_SYNC_FLUSH,
    }),
  );
  return Buffer.concat([
    encodeHeader(blocks, getHeaderLength(payload.length)),
    ...blocks,
    FINAL_EMPTY_BLOCK,
    encodeUint(crc32(payload), 4),
    encodeUint(payload.length, 4),
  ]);
}

/** Returns the range of the stream that holds the payload's byte at `payloadOffset`. */
export function locateBlock(header: Buffer, payloadOffset: number): ByteRange {
  if (!FIXED_HEADER.equals(header.subarray(0, FIXED_HEADER.length))) {
    throw new Error("header has no block index; compress the tile with compressSeekable");
  }
  const blockIndex = Math.floor(payloadOffset / BLOCK_LENGTH);
  const offset = header.readUInt32LE(getIndexEntryOffset(blockIndex));
  return { offset, length: header.readUInt32LE(getIndexEntryOffset(blockIndex + 1)) - offset };
}

/** `block` holds the range that `locateBlock` returned for `payloadOffset`. */
export function inflateByte(block: Uint8Array, payloadOffset: number): number {
  const bytes = inflateRawSync(block, { finishFlush: constants.Z_SYNC_FLUSH });
  return bytes[payloadOffset % BLOCK_LENGTH];
}
