import { useEffect, useState } from "react";
import { subscribe } from "valtio";
import { listViewedAreas, type ViewedArea } from "@/offline/viewedAreas";
import { useStores } from "@/services/storesContext";

/** Grouping visits every viewed tile, so it repeats only when their total size changes. */
export function useViewedAreas(): ViewedArea[] {
  const { tileCache } = useStores();
  const [areas, setAreas] = useState<ViewedArea[]>([]);

  useEffect(() => {
    let groupedBytes = 0;
    function updateAreas(): void {
      const viewedBytes = tileCache.state.totalBytes - tileCache.state.pinnedBytes;
      if (viewedBytes === groupedBytes) return;
      groupedBytes = viewedBytes;
      setAreas(listViewedAreas(tileCache.listUnpinnedTiles()));
    }
    updateAreas();
    return subscribe(tileCache.state, updateAreas);
  }, [tileCache]);

  return areas;
}
