import {
  blurGrid,
  resampleGrid,
  type CellGrid,
  type SampledField,
  type SampleOffsets,
} from "./resampling";

const BLUR_KERNEL_SCALE = 4;

/** Scales the blurred validity, so that the colour has half faded about one cell into a gap. */
const FEATHER_STRENGTH = 0.4;

/** Keeps a cell with data opaque also in a channel that is too narrow to survive the blur. */
const DATA_CELL_VALIDITY = 0.45;

/**
 * Resamples `cells` so that they fade into their gaps, which rounds the square outlines that
 * dilation leaves. The last plane, the age, is blurred everywhere for the same reason.
 */
export function resampleWithFeathering(
  cells: CellGrid,
  columnOffsets: SampleOffsets,
  rowOffsets: SampleOffsets,
): SampledField {
  const { planes, validity } = blurGrid(cells, BLUR_KERNEL_SCALE);
  const bandCount = planes.length - 1;
  for (let index = 0; index < validity.length; index += 1) {
    if (Number.isNaN(cells.planes[0][index])) {
      validity[index] *= FEATHER_STRENGTH;
      continue;
    }
    validity[index] = DATA_CELL_VALIDITY;
    for (let band = 0; band < bandCount; band += 1) planes[band][index] = cells.planes[band][index];
  }

  // The feathered validity is resampled as an extra plane, and replaces the computed one.
  const field = resampleGrid(
    { ...cells, planes: [...planes, validity] },
    columnOffsets,
    rowOffsets,
  );
  return { ...field, planes: field.planes.slice(0, -1), validity: field.planes[planes.length] };
}
