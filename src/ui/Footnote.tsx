import { Text } from "./Text";
import { SPACING } from "./theme";

/** A remark below a card, aligned with its content. */
export function Footnote({ children }: { children: string }) {
  return (
    <Text variant="secondary" style={{ paddingHorizontal: SPACING.lg }}>
      {children}
    </Text>
  );
}
