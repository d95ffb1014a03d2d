import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { createRecordStorage } from "@/storage/recordStorage";

const RECORD = { name: "count", subject: "settings", version: 1, schema: z.number() };
const KEY = "test:count";
const NEWER_RECORD_JSON = '{"version":2,"value":{"total":5}}';

async function loadStoredJson(json) {
  await AsyncStorage.setItem(KEY, json);
  const onLoadFailure = jest.fn();
  const storage = createRecordStorage("test:", onLoadFailure);
  await storage.loadRecord(RECORD);
  return { storage, onLoadFailure };
}

it("loads the value that was saved", async () => {
  await createRecordStorage("test:", jest.fn()).saveRecord(RECORD, 7);

  expect(await createRecordStorage("test:", jest.fn()).loadRecord(RECORD)).toBe(7);
});

it("does not load a record that was saved under another prefix", async () => {
  await createRecordStorage("sample:", jest.fn()).saveRecord(RECORD, 7);

  expect(await createRecordStorage("live:", jest.fn()).loadRecord(RECORD)).toBeNull();
});

it.each([
  ["invalid JSON", "{broken", "invalid"],
  ["a value that fails the schema", '{"version":1,"value":"seven"}', "invalid"],
  ["a newer version", NEWER_RECORD_JSON, "newerVersion"],
])("reports %s", async (_description, json, expectedFailure) => {
  const { onLoadFailure } = await loadStoredJson(json);

  expect(onLoadFailure).toHaveBeenCalledWith("settings", expectedFailure);
});

it("copies an invalid record to a backup key before replacing it", async () => {
  const { storage } = await loadStoredJson("{broken");

  await storage.saveRecord(RECORD, 7);

  const backupKey = (await AsyncStorage.getAllKeys()).find((key) => key.includes(".backup."));
  expect(await AsyncStorage.getItem(backupKey)).toBe("{broken");
});

it("refuses to replace a record of a newer version", async () => {
  const { storage } = await loadStoredJson(NEWER_RECORD_JSON);

  await expect(storage.saveRecord(RECORD, 7)).rejects.toThrow("read-only after newerVersion");
});

it("refuses to replace a record that could not be read", async () => {
  AsyncStorage.getItem.mockRejectedValueOnce(new Error("I/O error"));
  const { storage } = await loadStoredJson('{"version":1,"value":5}');

  await expect(storage.saveRecord(RECORD, 7)).rejects.toThrow("read-only after readError");
});
