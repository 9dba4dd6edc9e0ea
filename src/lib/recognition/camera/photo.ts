import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import type { Size } from "../geometry";
import { type Crop, getUploadSize, toPixelRectangle } from "./crop";

const JPEG_QUALITY = 0.9;

/** An image file, with its size in pixels after EXIF rotation. */
export interface Photo extends Size {
  uri: string;
}

/** Decodes the image, because the picker's dimensions may be 0 or ignore EXIF rotation. */
export async function loadPhoto(uri: string): Promise<Photo> {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync();
  const { width, height } = image;
  // A decoded photo holds tens of megabytes of native memory.
  image.release();
  context.release();
  return { uri, width, height };
}

/** Returns a JPEG without metadata. Cropping precedes resizing, so that small print stays sharp. */
export async function cropPhoto(photo: Photo, crop: Crop): Promise<Photo> {
  const rectangle = toPixelRectangle(crop, photo);
  const context = ImageManipulator.manipulate(photo.uri);
  const image = await context.crop(rectangle).resize(getUploadSize(rectangle)).renderAsync();
  const croppedPhoto = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return croppedPhoto;
}
