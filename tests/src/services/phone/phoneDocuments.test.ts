import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { phoneDocuments } from "@/services/phone/phoneDocuments";

jest.mock("expo-document-picker");
jest.mock("expo-sharing");

const DOCUMENT = { fileName: "Photic sites.gpx", mimeType: "application/gpx+xml", text: "<gpx/>" };

function preparePickedFile({ size }) {
  const file = new File(Paths.document, "original.gpx");
  file.write("<gpx/>");
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri, size }] });
  return file;
}

async function shareDocument(document = DOCUMENT) {
  await phoneDocuments.shareDocument(document);
  const [uri] = shareAsync.mock.lastCall;
  return new File(uri);
}

it("resolves to null when the picker is cancelled", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await phoneDocuments.pickDocument()).toBeNull();
});

describe("on iOS", () => {
  beforeEach(() => void jest.replaceProperty(Platform, "OS", "ios"));

  it("reads the picked file", async () => {
    preparePickedFile({ size: 6 });

    const document = await phoneDocuments.pickDocument();

    expect(await document.readText()).toBe("<gpx/>");
  });

  it("deletes the picker's copy after reading it", async () => {
    const file = preparePickedFile({ size: 6 });

    await (await phoneDocuments.pickDocument()).readText();

    expect(file.exists).toBe(false);
  });

  it("deletes the shared file when the share sheet closes", async () => {
    const file = await shareDocument();

    expect(file.exists).toBe(false);
  });
});

describe("on Android", () => {
  beforeEach(() => void jest.replaceProperty(Platform, "OS", "android"));

  it.each([6, null])("keeps the user's file when its reported size is %s", async (size) => {
    const file = preparePickedFile({ size });

    await (await phoneDocuments.pickDocument()).readText();

    expect(file.exists).toBe(true);
  });

  it("measures a file whose provider omits the size", async () => {
    preparePickedFile({ size: null });

    const document = await phoneDocuments.pickDocument();

    expect(document.sizeBytes).toBe(6);
  });

  it("leaves the shared file readable after the share sheet closes", async () => {
    const file = await shareDocument();

    expect(await file.text()).toBe("<gpx/>");
  });

  it("deletes the previous shared file on the next share", async () => {
    const previousFile = await shareDocument();

    await shareDocument({ ...DOCUMENT, fileName: "next.gpx" });

    expect(previousFile.exists).toBe(false);
  });
});
