/** A JPEG starts with the SOI marker and ends with the EOI marker. */
export function hasJpegFraming(bytes: Uint8Array): boolean {
  const end = bytes.length;
  return (
    bytes[0] === 0xff && bytes[1] === 0xd8 && bytes[end - 2] === 0xff && bytes[end - 1] === 0xd9
  );
}
