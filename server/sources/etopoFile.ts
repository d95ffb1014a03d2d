import { fromArrayBuffer, type GeoTIFFImage } from "geotiff";

export const FILE_SPAN_DEGREES = 15;
const BOUNDS_TOLERANCE_DEGREES = 0.01;

/** The north-west corner, which names a file. */
export interface FileCorner {
  west: number;
  north: number;
}

export interface EtopoFile {
  corner: FileCorner;
  cellsPerDegree: number;
  /** Elevation in metres, north up. */
  image: GeoTIFFImage;
}

export function formatEtopoFileName({ west, north }: FileCorner): string {
  const latitude = (north < 0 ? "S" : "N") + String(Math.abs(north)).padStart(2, "0");
  const longitude = (west < 0 ? "W" : "E") + String(Math.abs(west)).padStart(3, "0");
  return `ETOPO_2022_v1_15s_${latitude}${longitude}_surface.tif`;
}

/** geotiff reads raster data lazily, so a truncated file would otherwise be cached as valid. */
async function assertFileIsComplete(image: GeoTIFFImage, byteLength: number): Promise<void> {
  const { fileDirectory, isTiled } = image;
  const offsets = await fileDirectory.loadValue(isTiled ? "TileOffsets" : "StripOffsets");
  const lengths = await fileDirectory.loadValue(isTiled ? "TileByteCounts" : "StripByteCounts");
  const isComplete =
    offsets && lengths && offsets.every((offset, index) => offset + lengths[index] <= byteLength);
  if (!isComplete) throw new Error(`GeoTIFF of ${byteLength} bytes is truncated`);
}

function assertFileBounds(image: GeoTIFFImage, { west, north }: FileCorner): void {
  const expectedBounds = [west, north - FILE_SPAN_DEGREES, west + FILE_SPAN_DEGREES, north];
  const bounds = image.getBoundingBox();
  const isMatch = bounds.every(
    (edge, index) => Math.abs(edge - expectedBounds[index]) < BOUNDS_TOLERANCE_DEGREES,
  );
  if (!isMatch) throw new Error(`GeoTIFF bounds must be ${expectedBounds}, received ${bounds}`);
}

export async function parseEtopoFile(
  bytes: Buffer<ArrayBuffer>,
  corner: FileCorner,
): Promise<EtopoFile> {
  const tiff = await fromArrayBuffer(bytes.buffer);
  const image = await tiff.getImage();
  await assertFileIsComplete(image, bytes.length);
  assertFileBounds(image, corner);
  return { corner, cellsPerDegree: image.getWidth() / FILE_SPAN_DEGREES, image };
}
