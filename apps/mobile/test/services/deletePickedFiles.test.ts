import { File, Paths } from "expo-file-system";

import { deviceFileAccess } from "@/services/device/deviceFileAccess";

function createCachedFile(directoryName: string) {
  const file = new File(Paths.cache, directoryName, "content");
  file.create({ intermediates: true });
  return file;
}

test("picked files are deleted, and the rest of the cache is kept", async () => {
  const pickedFile = createCachedFile("DocumentPicker");
  const otherFile = createCachedFile("fonts");

  await deviceFileAccess.deletePickedFiles();

  expect([pickedFile.exists, otherFile.exists]).toEqual([false, true]);
});
