import type { ApiClient, ApiSchemas } from "@/src/lib/api/api-client";
import type { ApiConnection } from "@/src/lib/platform/api-connection";
import type { LocalFile } from "@/src/lib/platform/append-file";

export type RecognizedImage = ApiSchemas["RecognizedImage"];
export type RecognizedWord = ApiSchemas["RecognizedWord"];
export type RecognizedSpeech = ApiSchemas["RecognizedSpeech"];

export async function recognizeImage(
  api: ApiClient,
  { appendFile }: ApiConnection,
  jpegUri: string,
): Promise<RecognizedImage> {
  const form = new FormData();
  await appendFile(form, "image", { uri: jpegUri, name: "photo.jpg", type: "image/jpeg" });
  return (await api.post<RecognizedImage>("/ocr", form)).data;
}

export async function recognizeSpeech(
  api: ApiClient,
  { appendFile }: ApiConnection,
  audio: LocalFile,
): Promise<RecognizedSpeech> {
  const form = new FormData();
  await appendFile(form, "audio", audio);
  return (await api.post<RecognizedSpeech>("/asr", form)).data;
}

/** Returns up to five candidates, the most likely first. */
export async function recognizeHandwriting(
  api: ApiClient,
  strokes: ApiSchemas["Handwriting"]["strokes"],
): Promise<string[]> {
  if (strokes.length === 0) return [];
  const { data } = await api.post<ApiSchemas["RecognizedHandwriting"]>("/handwriting", { strokes });
  return data.candidates;
}
