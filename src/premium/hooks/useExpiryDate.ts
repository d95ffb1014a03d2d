import { useSnapshot } from "valtio";
import { formatFullDate, getLocalDate } from "@/i18n/dates";
import { useStores } from "@/services/storesContext";

/** Returns the entitlement's expiry as a formatted day in the device's time zone, if it has one. */
export function useExpiryDate(): string | null {
  const expiresAt = useSnapshot(useStores().premium.state).entitlement?.expiresAt;
  return expiresAt ? formatFullDate(getLocalDate(expiresAt)) : null;
}
