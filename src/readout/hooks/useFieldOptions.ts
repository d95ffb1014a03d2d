import { useIsPremium } from "@/premium/hooks/useIsPremium";
import { useUnits } from "@/settings/hooks/useUnits";
import type { FieldOptions } from "../readoutFields";

export function useFieldOptions(): FieldOptions {
  return { units: useUnits(), isPremium: useIsPremium() };
}
