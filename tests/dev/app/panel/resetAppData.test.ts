import AsyncStorage from "@react-native-async-storage/async-storage";
import { resetAppData } from "@dev/app/panel/resetAppData";
import { createMemoryFileStore } from "@tests/src/support/memoryFileStore";

it("deletes the records of its own data mode only", async () => {
  await AsyncStorage.setItem("photic-sample:sites", "{}");
  await AsyncStorage.setItem("photic-live:sites", "{}");

  await resetAppData({ tileFiles: createMemoryFileStore(), storageKeyPrefix: "photic-sample:" });

  expect(await AsyncStorage.getAllKeys()).toEqual(["photic-live:sites"]);
});

it("deletes tile files in nested directories", async () => {
  const tileFiles = createMemoryFileStore();
  await tileFiles.writeBytes("vis/2027-01-08/4/1", Uint8Array.of(1));

  await resetAppData({ tileFiles, storageKeyPrefix: "photic-sample:" });

  expect(tileFiles.files.size).toBe(0);
});
