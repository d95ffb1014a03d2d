import AsyncStorage from "@react-native-async-storage/async-storage";
import type { FileStore } from "@/offline/fileStore";
import type { Services } from "@/services/services";

async function deleteFilesRecursively(files: FileStore, directoryPath: string): Promise<void> {
  for (const { kind, name } of await files.listDirectory(directoryPath)) {
    const path = directoryPath === "" ? name : `${directoryPath}/${name}`;
    await (kind === "file" ? files.deleteFile(path) : deleteFilesRecursively(files, path));
  }
}

/** Deletes the tiles and records of one data mode, including the fake subscription. */
export async function deleteStoredData({
  tileFiles,
  storageKeyPrefix,
}: Pick<Services, "tileFiles" | "storageKeyPrefix">): Promise<void> {
  await deleteFilesRecursively(tileFiles, "");
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(storageKeyPrefix)));
}
