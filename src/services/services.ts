import type { AxiosAdapter } from "axios";
import type { Source } from "pmtiles";
import type { ComponentType } from "react";
import type { ChartHostProps } from "@/chart/chartHost";
import type { FileStore } from "@/offline/fileStore";
import type { Billing } from "@/premium/billing";
import type { Position } from "@core/geography";

export type Unsubscribe = () => void;

export type LocationPermission = "granted" | "denied" | "undetermined";

export interface LocationProvider {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Requires permission. `onPosition` is never called when the device gets no fix. */
  watchPosition(onPosition: (position: Position) => void): Unsubscribe;
  openSystemSettings(): Promise<void>;
}

export interface NetworkMonitor {
  /** Reports whether the device has a network interface: once at first, then on each change. */
  watchConnection(onChange: (isConnected: boolean) => void): Unsubscribe;
}

export interface DialogText {
  title: string;
  message: string;
}

interface Confirmation extends DialogText {
  confirmLabel: string;
  cancelLabel: string;
}

export interface Dialogs {
  showNotice(notice: DialogText): void;
  /** Confirms a destructive action. Resolves to false when the user cancels or dismisses it. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
}

export interface PickedDocument {
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface TextDocument {
  fileName: string;
  mimeType: string;
  text: string;
}

export interface Documents {
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  shareDocument(document: TextDocument): Promise<void>;
}

/** Everything that differs between a phone, a test and the preview. An entry point supplies it. */
export interface Services {
  serverUrl: string;
  /** Replaces the transport of axios. */
  httpAdapter?: AxiosAdapter;
  /** Starts every AsyncStorage key, so that entry points with different data share no record. */
  storageKeyPrefix: string;
  billing: Billing;
  tileFiles: FileStore;
  basemapSource: Source;
  ChartHost: ComponentType<ChartHostProps>;
  location: LocationProvider;
  network: NetworkMonitor;
  dialogs: Dialogs;
  documents: Documents;
  shareText(text: string): Promise<void>;
}

/** The services that a platform provides. An entry point adds the rest. */
export type PlatformServices = Omit<Services, "billing" | "storageKeyPrefix">;
