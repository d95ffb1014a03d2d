import type { Ref } from "react";

export interface ChartHostHandle {
  postMessage(json: string): void;
}

/** The props of the component that loads the chart page and carries its messages. */
export interface ChartHostProps {
  ref: Ref<ChartHostHandle>;
  onMessage(json: string): void;
  /** The page could not load, or its process ended. Mounting the host again reloads it. */
  onFailure(reason: string): void;
}
