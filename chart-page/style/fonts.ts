/** MapLibre draws text with local fonts, and reads the weight from the first name in the list. */
export function getFontStack(weight: "Medium" | "Semibold"): string[] {
  return [`System ${weight}`, "-apple-system", "Roboto", "Inter"];
}
