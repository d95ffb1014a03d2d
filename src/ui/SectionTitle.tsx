import { Text } from "./Text";
import { SPACING } from "./theme";

/** The heading above a `ListGroup` or `Card`, aligned with its content. */
export function SectionTitle({ children }: { children: string }) {
  return (
    <Text
      role="heading"
      variant="label"
      color="textSecondary"
      style={{ paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm }}
    >
      {children}
    </Text>
  );
}
