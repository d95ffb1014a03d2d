import { getDocumentAsync } from "expo-document-picker";
import type { Documents } from "@/services/services";

export const browserDocuments: Documents = {
  async pickDocument() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0].file;
    return file ? { sizeBytes: file.size, readText: () => file.text() } : null;
  },
  async shareDocument({ fileName, mimeType, text }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
