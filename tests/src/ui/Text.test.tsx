import { render, screen } from "@testing-library/react-native";
import { PixelRatio } from "react-native";
import { Text } from "@/ui/Text";

function renderDepth(fontScale, props = {}) {
  jest.spyOn(PixelRatio, "getFontScale").mockReturnValue(fontScale);
  render(<Text {...props}>32 m</Text>);
  return screen.getByText("32 m");
}

it("has its variant's line height up to the font scale limit", () => {
  expect(renderDepth(1.3, { maxFontSizeMultiplier: 1.3 })).toHaveStyle({ lineHeight: 22 });
});

it("has no line height above the font scale limit", () => {
  expect(renderDepth(2, { maxFontSizeMultiplier: 1.3 })).not.toHaveStyle({ lineHeight: 22 });
});

it("has no line height when it shrinks to fit", () => {
  expect(renderDepth(1, { adjustsFontSizeToFit: true })).not.toHaveStyle({ lineHeight: 22 });
});
