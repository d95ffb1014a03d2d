// jest-expo backs expo-file-system with that package's own in-memory file system.
import { Directory, File, Paths } from "expo-file-system";
import { createDeviceFileStore } from "@/offline/deviceFileStore";
import { runPendingWork } from "@tests/src/support/appLifetime";
import { startOfflineApp } from "@tests/src/support/startOfflineApp";
import { createTestServices } from "@tests/src/support/testServices";
import { createKey } from "@tests/src/support/tileFixtures";

const BYTES = Uint8Array.of(1, 2, 3);
const store = createDeviceFileStore("tiles");

afterEach(() => {
  jest.restoreAllMocks();
  const directory = new Directory(Paths.document, "tiles");
  if (directory.exists) directory.delete();
});

it("writes below the document directory and creates the parent directories", async () => {
  await store.writeBytes("bathy/4/8/5", BYTES);

  expect(new File(Paths.document, "tiles/bathy/4/8/5").size).toBe(3);
});

it("reads a file as bytes", async () => {
  await store.writeBytes("a/b", BYTES);

  expect(await store.readBytes("a/b")).toEqual({ content: BYTES, sizeBytes: 3 });
});

it("reads a file as base64", async () => {
  await store.writeBytes("a/b", BYTES);

  expect(await store.readBase64("a/b")).toEqual({ content: "AQID", sizeBytes: 3 });
});

it.each(["readBytes", "readBase64"])("%s returns null for a missing file", async (method) => {
  expect(await store[method]("a/b")).toBeNull();
});

it("replaces an existing file", async () => {
  await store.writeBytes("a/b", BYTES);

  await store.writeBytes("a/b", Uint8Array.of(9));

  expect(await store.listDirectory("a")).toEqual([{ kind: "file", name: "b", sizeBytes: 1 }]);
});

it("leaves no file after a failed write", async () => {
  jest.spyOn(File.prototype, "write").mockImplementationOnce(function failMidway() {
    this.create();
    throw new Error("No space left on device");
  });

  await expect(store.writeBytes("a/b", BYTES)).rejects.toThrow("No space left on device");

  expect(await store.listDirectory("a")).toEqual([]);
});

it("deletes a file", async () => {
  await store.writeBytes("a/b", BYTES);

  await store.deleteFile("a/b");

  expect(await store.readBytes("a/b")).toBeNull();
});

it("ignores the deletion of a missing file", async () => {
  await expect(store.deleteFile("a/b")).resolves.toBeUndefined();
});

it("lists the directories of its root", async () => {
  await store.writeBytes("a/b", BYTES);

  expect(await store.listDirectory("")).toEqual([{ kind: "directory", name: "a" }]);
});

it("lists a missing directory as empty", async () => {
  expect(await store.listDirectory("")).toEqual([]);
});

describe("under the tile cache", () => {
  const startApp = () => startOfflineApp({ ...createTestServices(), tileFiles: store });

  it("still loads cached tiles after the app's container path has changed", async () => {
    const app = await startApp();
    await app.loadTile(createKey());
    await runPendingWork();
    await app.setConnected(false);

    const newDocumentDirectory = new Directory(Paths.cache, "new-container");
    newDocumentDirectory.create();
    await new Directory(Paths.document, "tiles").move(newDocumentDirectory);
    jest.spyOn(Paths, "document", "get").mockReturnValue(newDocumentDirectory);
    const restartedApp = await app.restart();

    expect(await restartedApp.loadTile(createKey())).toMatchObject({ status: "loaded", zoom: 4 });
  });

  it("has its empty directories removed at the next start", async () => {
    const app = await startApp();
    await app.loadTile(createKey());
    await app.tileLoader.discardTile(createKey());

    await app.restart();

    expect(await store.listDirectory("")).toEqual([]);
  });
});
