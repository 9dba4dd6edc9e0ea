export interface LocalFile {
  uri: string;
  name: string;
  /** The MIME type, without which Android refuses to send the file. */
  type: string;
}

/** Adds `file` to a multipart form. React Native reads it from its URI while it sends. */
export async function appendFile(form: FormData, field: string, file: LocalFile): Promise<void> {
  // The DOM's FormData type, which the compiler uses, lacks React Native's file parts.
  form.append(field, file as unknown as Blob);
}
