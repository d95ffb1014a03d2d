import type { Quantity } from "@/i18n/quantities";
import { Text, type TextProps } from "./Text";

interface QuantityTextProps extends Omit<TextProps, "children"> {
  quantity: Quantity;
}

/** A bold figure followed by its smaller unit. */
export function QuantityText({ quantity, variant = "value", ...props }: QuantityTextProps) {
  return (
    <Text variant={variant} isTabular {...props}>
      {quantity.value}
      <Text
        variant={variant === "display" ? "value" : "secondary"}
        color="textSecondary"
        maxFontSizeMultiplier={undefined}
        style={{ fontWeight: "500", letterSpacing: 0, lineHeight: undefined }}
      >
        {` ${quantity.unit}`}
      </Text>
    </Text>
  );
}
