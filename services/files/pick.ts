import * as DocumentPicker from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { newKey } from '@/utils/keys';
import { compressPhoto } from './photo';

/** A file on this device that has not been uploaded yet. */
export interface PickedFile {
  key: string;
  uri: string;
  name: string;
  size: number;
}

export async function pickDocument(type?: string[]): Promise<PickedFile | undefined> {
  const asset = (await DocumentPicker.getDocumentAsync({ type, base64: false })).assets?.[0];
  return asset && { key: newKey(), uri: asset.uri, name: asset.name, size: asset.size ?? 0 };
}

async function preparePhoto({ assets }: ImagePicker.ImagePickerResult): Promise<PickedFile | undefined> {
  if (!assets?.[0]) return undefined;
  const { uri, fileName, fileSize = 0 } = assets[0];
  return compressPhoto({ key: newKey(), uri, name: fileName ?? 'Photo.jpg', size: fileSize });
}

export const pickPhoto = async () => preparePhoto(await ImagePicker.launchImageLibraryAsync());

export async function takePhoto(): Promise<PickedFile | undefined> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new Error('The camera is turned off for Chalkline. Choose a photo or a file instead.');
  return preparePhoto(await ImagePicker.launchCameraAsync());
}

const isPicked = (value: unknown): value is PickedFile =>
  typeof value === 'object' && !!value && 'uri' in value;

/** The picked files among a form's values, each a field or an item of one. */
export const pickedFilesIn = (values: object): PickedFile[] => Object.values(values).flat().filter(isPicked);

export async function replacePickedFiles(values: object, replace: (file: PickedFile) => unknown) {
  const one = (value: unknown) => (isPicked(value) ? replace(value) : value);
  const replaced: Record<string, unknown> = {};
  for (const [name, value] of Object.entries(values)) {
    replaced[name] = await (Array.isArray(value) ? Promise.all(value.map(one)) : one(value));
  }
  return replaced;
}
