import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/theme";

/** A remark below a card, aligned with its content. */
export function Footnote({ children }: { children: string }) {
  return (
    <Text variant="secondary" style={{ paddingHorizontal: SPACING.lg }}>
      {children}
    </Text>
  );
}
