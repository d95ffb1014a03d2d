import { createContext, use } from "react";
import type { Stores } from "./stores";

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error("useStores must be called inside StoresProvider");
  return stores;
}
