import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Plan } from "@/premium/billing";
import { describePlan, formatPrice } from "@/premium/prices";
import { Card } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { Skeleton } from "@/ui/Skeleton";
import { Text } from "@/ui/Text";
import { SPACING, useTheme } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

interface PlanPickerProps {
  plans: Plan[];
  selectedPlan: Plan;
  isDisabled: boolean;
  onSelect(plan: Plan): void;
}

export function PlanPicker({ plans, selectedPlan, isDisabled, onSelect }: PlanPickerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={t("premium.plans.label")} style={styles.row}>
      {plans.map((plan) => {
        const isSelected = plan.id === selectedPlan.id;
        const name = t(`premium.plans.name.${plan.period}`);
        const price = formatPrice(plan);
        const description = describePlan(plan);
        return (
          <Touchable
            key={plan.id}
            role="radio"
            aria-label={[name, price, description].join(", ")}
            aria-checked={isSelected}
            disabled={isDisabled && !isSelected}
            onPress={() => onSelect(plan)}
            style={styles.column}
          >
            <Card style={[styles.card, isSelected && { borderColor: colors.accent }]}>
              <View style={styles.nameRow}>
                <Text variant="caption">{name}</Text>
                <Icon
                  name={isSelected ? "checked" : "unchecked"}
                  size={20}
                  color={isSelected ? "accent" : "textSecondary"}
                />
              </View>
              <Text variant="value" numberOfLines={1} adjustsFontSizeToFit>
                {price}
              </Text>
              <Text variant="secondary">{description}</Text>
            </Card>
          </Touchable>
        );
      })}
    </View>
  );
}

export function PlanPickerSkeleton() {
  const planSkeleton = (
    <Card style={[styles.column, styles.card]}>
      <Skeleton width="40%" height={14} />
      <Skeleton width="65%" height={24} />
      <Skeleton width="85%" height={14} />
    </Card>
  );
  return (
    <View style={styles.row}>
      {planSkeleton}
      {planSkeleton}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  column: { flex: 1 },
  card: {
    flexGrow: 1,
    minHeight: 98,
    justifyContent: "space-between",
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.md,
    borderWidth: 2,
    borderColor: "transparent",
  },
  nameRow: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
