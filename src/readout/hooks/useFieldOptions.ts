import { useIsPremium } from "@/premium/hooks/useIsPremium";
import type { FieldOptions } from "@/readout/readoutFields";
import { useUnits } from "@/settings/hooks/useUnits";

export function useFieldOptions(): FieldOptions {
  return { units: useUnits(), isPremium: useIsPremium() };
}
