import { compact, sortBy, trimEnd } from "es-toolkit";
import { createJsonParser, type CopernicusClient } from "./copernicusClient";
import {
  clientsConfigSchema,
  itemSchema,
  productSchema,
  type ItemProperties,
  type TimeCoordinates,
} from "./stacSchemas";

const ITEM_HREF_PATTERN =
  /(?:^|\/)(?<datasetId>[^/]+?)(?:_(?<suffix>\d{6}))?(?:--ext--(?<part>[^/]+))?\/dataset\.stac\.json$/;

export interface DatasetReference {
  productId: string;
  datasetId: string;
}

export interface DatasetVersion {
  /** The suffix YYYYMM, or 0 for a dataset without one. */
  versionNumber: number;
  isDefaultPart: boolean;
  properties: ItemProperties;
  storeUrl: string;
  timeCoordinates: TimeCoordinates;
}

/** Returns the version to read at `now`, or undefined when none is in service. */
function selectVersion(versions: DatasetVersion[], now: Date): DatasetVersion | undefined {
  const versionsInService = versions.filter(({ properties }) => {
    const isRetired = properties.admp_retired_date && properties.admp_retired_date <= now;
    return !properties.admp_in_preparation && !isRetired;
  });
  // In order of preference: released, without a retirement date, newest, the default part.
  return sortBy(versionsInService, [
    ({ properties }) => Number((properties.admp_released_date ?? now) > now),
    ({ properties }) => Number(Boolean(properties.admp_retired_date)),
    ({ versionNumber }) => -versionNumber,
    ({ isDefaultPart }) => Number(!isDefaultPart),
  ])[0];
}

async function listVersions(
  client: CopernicusClient,
  stacRoot: string,
  { productId, datasetId }: DatasetReference,
): Promise<DatasetVersion[]> {
  const productUrl = `${trimEnd(stacRoot, "/")}/${productId}/product.stac.json`;
  const { links } = await client.downloadJson(productUrl, productSchema);

  const versions = links.map(async ({ rel, href }) => {
    const hrefParts = ITEM_HREF_PATTERN.exec(href)?.groups;
    if (rel !== "item" || hrefParts?.datasetId !== datasetId) return undefined;

    // A product can list an item that does not exist.
    const itemUrl = new URL(href, productUrl).href;
    const item = await client.downloadIfPresent(itemUrl, createJsonParser(itemSchema));
    const asset = item?.assets.timeChunked;
    if (!item || !asset?.viewDims?.time) return undefined;

    return {
      versionNumber: Number(hrefParts.suffix ?? 0),
      isDefaultPart: hrefParts.part === undefined,
      properties: item.properties,
      storeUrl: trimEnd(asset.href, "/"),
      timeCoordinates: asset.viewDims.time.coords,
    };
  });
  return compact(await Promise.all(versions));
}

/** Finds the current version in the first catalogue that has one. Nothing is cached or pinned. */
export async function findDatasetVersion(
  client: CopernicusClient,
  dataset: DatasetReference,
): Promise<DatasetVersion> {
  const { catalogues } = await client.downloadJson(client.configUrl, clientsConfigSchema);

  const errors: unknown[] = [];
  for (const { stacRoot } of catalogues) {
    try {
      const version = selectVersion(await listVersions(client, stacRoot, dataset), new Date());
      if (version) return version;
      errors.push(new Error(`${stacRoot} lists no version of ${dataset.datasetId} in service`));
    } catch (error) {
      errors.push(error);
    }
  }
  throw new AggregateError(errors, `No catalogue has a version of ${dataset.datasetId}`);
}
