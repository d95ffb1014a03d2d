import { createSettingsStore } from "@/settings/settingsStore";
import { createRecordStorage } from "@/storage/recordStorage";

it.each([
  [199, 200],
  [5001, 5000],
])("limits a cache cap of %i MB to %i MB", async (cacheCapMB, expectedCapMB) => {
  const settings = await createSettingsStore(createRecordStorage("test:", jest.fn()));

  settings.setCacheCapMB(cacheCapMB);

  expect(settings.state.cacheCapMB).toBe(expectedCapMB);
});
