import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { PickedFile } from './pick';

// An A4 page stays legible at this size, which is about 170 dpi.
const maxEdgePixels = 2000;
const jpegQuality = 0.7;

/** Scales a photo down for a poor signal. A PNG stays one; anything else, HEIC included, becomes a JPEG. */
export async function compressPhoto(photo: PickedFile): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(photo.uri);
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > maxEdgePixels)
    context.resize(width > height ? { width: maxEdgePixels } : { height: maxEdgePixels });
  const image = await context.renderAsync();

  const isPng = /\.png$/i.test(photo.name);
  const { uri } = await image.saveAsync({
    format: isPng ? SaveFormat.PNG : SaveFormat.JPEG,
    compress: jpegQuality,
  });
  [context, original, image].forEach((sharedObject) => sharedObject.release());

  const name = isPng ? photo.name : photo.name.replace(/(\.\w+)?$/, '.jpg');
  return { key: photo.key, uri, name, size: new File(uri).size };
}
