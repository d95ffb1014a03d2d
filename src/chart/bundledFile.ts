import { Asset } from "expo-asset";
import { File } from "expo-file-system";

/** On Android, `downloadAsync` copies the asset out of the APK. A release build uses no network. */
export async function loadBundledFile(assetId: number): Promise<File> {
  const { localUri, name } = await Asset.fromModule(assetId).downloadAsync();
  if (localUri === null) throw new Error(`asset ${name} has no localUri after downloadAsync`);
  return new File(localUri);
}
