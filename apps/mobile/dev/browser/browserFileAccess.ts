import type { FileAccess } from "@/services/FileService";

/** In a browser, the pickers return `blob:` and `data:` URIs. */
export const browserFileAccess: FileAccess = {
  getSizeBytes: async (uri) => (await readBlob(uri)).size,
  readBase64: async (uri) => {
    const bytes = new Uint8Array(await (await readBlob(uri)).arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));
  },
  // A browser's pickers make no copies.
  deletePickedFiles: async () => undefined,
  appendFilePart: async (form, fieldName, file) => {
    form.append(fieldName, await readBlob(file.uri), file.name);
  },
};

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}
