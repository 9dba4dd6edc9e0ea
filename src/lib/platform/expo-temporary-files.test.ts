import { File, Paths } from "expo-file-system";

import { deleteExpoTemporaryFile } from "./expo-temporary-files";

test("the file at the URI is deleted", async () => {
  const file = new File(Paths.cache, "photo.jpg");
  file.create({ intermediates: true });

  await deleteExpoTemporaryFile(file.uri);

  expect(file.exists).toBe(false);
});

test("a file that the system has purged is no error", async () => {
  const { uri } = new File(Paths.cache, "purged.jpg");

  await expect(deleteExpoTemporaryFile(uri)).resolves.toBeUndefined();
});
