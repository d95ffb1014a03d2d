import { useSnapshot } from "valtio";
import type { UnitSystem } from "@/i18n/units";
import { useStores } from "@/services/storesContext";

export function useUnits(): UnitSystem {
  return useSnapshot(useStores().settings.state).units;
}
