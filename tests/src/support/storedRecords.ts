import AsyncStorage from "@react-native-async-storage/async-storage";

export const STORAGE_KEY_PREFIX = "test:";

/** Stores each value as version 1 of the record that its key names. */
export async function writeRecords(valuesByName) {
  for (const [name, value] of Object.entries(valuesByName)) {
    await AsyncStorage.setItem(STORAGE_KEY_PREFIX + name, JSON.stringify({ version: 1, value }));
  }
}

export async function readRecord(name) {
  return JSON.parse(await AsyncStorage.getItem(STORAGE_KEY_PREFIX + name))?.value;
}
