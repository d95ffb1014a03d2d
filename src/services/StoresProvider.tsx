import { useEffect, useState, type PropsWithChildren } from "react";
import type { Services } from "./services";
import { createStores, type Stores } from "./stores";
import { StoresContext } from "./storesContext";

/** Renders `children` once the stored state has loaded. */
export function StoresProvider({ services, children }: PropsWithChildren<{ services: Services }>) {
  const [stores, setStores] = useState<Stores | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    void createStores(services, controller.signal).then((createdStores) => {
      if (!controller.signal.aborted) setStores(createdStores);
    });
    return () => controller.abort();
  }, [services]);

  return stores && <StoresContext value={stores}>{children}</StoresContext>;
}
