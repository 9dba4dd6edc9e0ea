import type { LocalFile } from "@/src/lib/platform/append-file";

/** A browser's FormData takes a file's bytes instead of its URI. */
export async function appendBrowserFile(
  form: FormData,
  field: string,
  file: LocalFile,
): Promise<void> {
  const response = await fetch(file.uri);
  form.append(field, await response.blob(), file.name);
}
