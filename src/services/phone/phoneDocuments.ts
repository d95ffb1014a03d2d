import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import type { Documents, PickedDocument } from "@/services/services";

const TEMPORARY_DIRECTORY_NAME = "documents";

/** Deletes the previous temporary file, so that at most one exists. */
function createTemporaryFile(fileName: string): File {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, fileName);
}

function openTemporaryCopy(file: File): PickedDocument {
  return { sizeBytes: file.size, readText: () => file.text().finally(() => file.delete()) };
}

export const phoneDocuments: Documents = {
  async pickDocument() {
    // File providers disagree on the MIME type of GPX, so a filter would hide valid files.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: false });
    if (!assets) return null;
    const [{ uri, size }] = assets;
    const file = new File(uri);

    // iOS returns a copy in its temporary directory. Android returns the user's own file.
    if (Platform.OS === "ios") return openTemporaryCopy(file);
    if (size) return { sizeBytes: size, readText: () => file.text() };

    // An Android provider can omit the size of a remote file.
    const copy = createTemporaryFile("picked");
    await file.copy(copy);
    return openTemporaryCopy(copy);
  },

  async shareDocument({ fileName, mimeType, text }) {
    const file = createTemporaryFile(fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
    // On Android the receiving app can read the file after the share sheet has closed.
    if (Platform.OS === "ios") file.delete();
  },
};
