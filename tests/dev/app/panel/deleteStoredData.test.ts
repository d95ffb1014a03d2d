import AsyncStorage from "@react-native-async-storage/async-storage";
import { deleteStoredData } from "@dev/app/panel/deleteStoredData";
import { createMemoryFileStore } from "@tests/src/support/memoryFileStore";

it("deletes the records of its own data mode only", async () => {
  await AsyncStorage.setItem("photic-sample:sites", "{}");
  await AsyncStorage.setItem("photic-live:sites", "{}");

  await deleteStoredData({
    tileFiles: createMemoryFileStore(),
    storageKeyPrefix: "photic-sample:",
  });

  expect(await AsyncStorage.getAllKeys()).toEqual(["photic-live:sites"]);
});

it("deletes tile files in nested directories", async () => {
  const tileFiles = createMemoryFileStore();
  await tileFiles.writeBytes("vis/2027-01-08/4/1", Uint8Array.of(1));

  await deleteStoredData({ tileFiles, storageKeyPrefix: "photic-sample:" });

  expect(tileFiles.files.size).toBe(0);
});
