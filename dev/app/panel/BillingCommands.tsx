import dayjs from "dayjs";
import { startCase } from "es-toolkit";
import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";
import { Button } from "@/ui/Button";
import { Text } from "@/ui/Text";
import { RADII, SPACING, useTheme } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { BILLING_OUTCOMES, type FakeBilling } from "../billing/fakeBilling";

/** Long enough to make the store unreachable and switch the network off before the expiry. */
const EXPIRY_DELAY_MS = 30_000;

export function BillingCommands({ fakeBilling }: { fakeBilling: FakeBilling }) {
  const { colors } = useTheme();
  const { outcome: selectedOutcome, subscription } = useSnapshot(fakeBilling.state);
  return (
    <>
      <Text variant="label">Billing outcome</Text>
      <View role="radiogroup" aria-label="Billing outcome" style={styles.row}>
        {BILLING_OUTCOMES.map((outcome) => {
          const isSelected = outcome === selectedOutcome;
          return (
            <Touchable
              key={outcome}
              role="radio"
              aria-checked={isSelected}
              onPress={() => fakeBilling.setOutcome(outcome)}
              style={[
                styles.option,
                { backgroundColor: isSelected ? colors.accent : colors.controlFill },
              ]}
            >
              <Text variant="label" color={isSelected ? "textOnAccent" : "textPrimary"}>
                {startCase(outcome)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <Text variant="label">
        {subscription
          ? `Subscription ends ${dayjs(subscription.expiresAt).format("D MMM YYYY, HH:mm:ss")}`
          : "No subscription"}
      </Text>
      <View style={styles.row}>
        <Button
          variant="secondary"
          label="Expire now"
          disabled={!subscription}
          onPress={() => fakeBilling.expireSubscription(0)}
          style={styles.command}
        />
        <Button
          variant="secondary"
          label={`Expire in ${EXPIRY_DELAY_MS / 1000} s`}
          disabled={!subscription}
          onPress={() => fakeBilling.expireSubscription(EXPIRY_DELAY_MS)}
          style={styles.command}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  option: { padding: SPACING.md, borderRadius: RADII.pill },
  command: { flexGrow: 1 },
});
