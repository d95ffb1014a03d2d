// Usage: npm run icons. Redraws the committed files in assets/icons.
import { join } from "node:path";
import sharp from "sharp";
import { PROJECT_DIRECTORY } from "./assets/assetPaths";
import { createSvg, drawMark, BACKGROUND_SVG } from "./icons/artwork";

const MARK_WIDTH_FRACTION = 0.7;

/** An Android launcher shows the central 72 dp of a 108 dp layer. */
const ADAPTIVE_MARK_WIDTH_FRACTION = (MARK_WIDTH_FRACTION * 72) / 108;

const ICONS = [
  // The App Store rejects an icon that has an alpha channel.
  { fileName: "icon.png", content: BACKGROUND_SVG + drawMark(MARK_WIDTH_FRACTION), isOpaque: true },
  { fileName: "adaptive-background.png", content: BACKGROUND_SVG, isOpaque: true },
  { fileName: "adaptive-foreground.png", content: drawMark(ADAPTIVE_MARK_WIDTH_FRACTION) },
  {
    fileName: "adaptive-monochrome.png",
    content: drawMark(ADAPTIVE_MARK_WIDTH_FRACTION, { isMonochrome: true }),
  },
  { fileName: "splash.png", content: drawMark(MARK_WIDTH_FRACTION) },
];

for (const { fileName, content, isOpaque = false } of ICONS) {
  await sharp(Buffer.from(createSvg(content)))
    .flatten(isOpaque)
    .png({ compressionLevel: 9 })
    .toFile(join(PROJECT_DIRECTORY, "assets/icons", fileName));
}
