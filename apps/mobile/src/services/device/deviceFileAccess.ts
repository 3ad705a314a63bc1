import { Directory, File, Paths } from "expo-file-system";

import type { FileAccess } from "../FileService";

// Each of these Expo modules writes its copies to a cache directory of its own name.
const PICKER_DIRECTORY_NAMES = ["DocumentPicker", "ImagePicker", "ImageManipulator"];

export const deviceFileAccess: FileAccess = {
  getSizeBytes: async (uri) => new File(uri).size,
  readBase64: (uri) => new File(uri).base64(),

  deletePickedFiles: async () => {
    for (const name of PICKER_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) {
        directory.delete();
      }
    }
  },

  appendFilePart: async (form, fieldName, { uri, name, mimeType }) => {
    // React Native streams such a part from disk, and Android rejects one without a type.
    const part = { uri, name, type: mimeType ?? "application/octet-stream" };
    // The DOM's declaration of FormData does not list this kind of part.
    form.append(fieldName, part as unknown as Blob);
  },
};
