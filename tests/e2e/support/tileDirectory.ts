// The preview's tile directory, in the browser's origin private file system.
const ROOT_NAME = "tiles-sample";

/** Creates zero-filled files before the app starts. Each has a `filePath` and a size in `bytes`. */
export async function createTileFiles(page, files) {
  const blankPageUrl = `${process.env.E2E_PREVIEW_URL}/blank`;
  await page.route(blankPageUrl, (route) => route.fulfill({ contentType: "text/html", body: "" }));
  await page.goto(blankPageUrl);

  async function createFile({ names, bytes }) {
    let directory = await navigator.storage.getDirectory();
    for (const name of names.slice(0, -1)) {
      directory = await directory.getDirectoryHandle(name, { create: true });
    }
    const file = await directory.getFileHandle(names.at(-1), { create: true });
    const stream = await file.createWritable();
    await stream.truncate(bytes);
    await stream.close();
  }

  for (const { filePath, bytes } of files) {
    await page.evaluate(createFile, { names: [ROOT_NAME, ...filePath.split("/")], bytes });
  }
}

export function listTileFiles(page) {
  return page.evaluate(async (rootName) => {
    const files = [];
    async function visitDirectory(directory, prefix) {
      for await (const [name, handle] of directory.entries()) {
        if (handle.kind === "directory") await visitDirectory(handle, `${prefix}${name}/`);
        // Chromium writes to a swap file, which disappears when the write ends.
        else if (!name.endsWith(".crswap")) {
          files.push({ filePath: prefix + name, bytes: (await handle.getFile()).size });
        }
      }
    }
    const storageRoot = await navigator.storage.getDirectory();
    await visitDirectory(await storageRoot.getDirectoryHandle(rootName), "");
    return files;
  }, ROOT_NAME);
}
