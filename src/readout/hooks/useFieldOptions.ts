import { useIsPremium } from "@/premium/hooks/useIsPremium";
import { useUnits } from "@/settings/useUnits";
import type { FieldOptions } from "../readoutFields";

export function useFieldOptions(): FieldOptions {
  return { units: useUnits(), isPremium: useIsPremium() };
}
