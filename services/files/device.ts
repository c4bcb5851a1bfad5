import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import type { PickedFile } from './pick';

// Found by key and not by path, because iOS moves an app's folders when it is updated.
const copyOf = ({ key }: PickedFile) => new File(Paths.document, `draft-${key}`);

export async function contentOf(file: PickedFile): Promise<Blob> {
  return copyOf(file).exists ? copyOf(file) : new File(file.uri);
}

/** Copies a picked file out of the cache, which the system may empty at any time. */
export async function keepCopy(file: PickedFile): Promise<PickedFile> {
  if (!copyOf(file).exists) await new File(file.uri).copy(copyOf(file));
  return file;
}

export async function discardCopy(file: PickedFile): Promise<void> {
  copyOf(file).delete();
}

/** Hands a file to the user: the share sheet on a phone, a download in a browser. */
export async function offerFile(name: string, content: Uint8Array<ArrayBuffer> | string): Promise<void> {
  // Only the last shared file stays on the device.
  const folder = new Directory(Paths.cache, 'shared');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name.replace(/[/\\:*?"<>|%#]/g, '-'));
  file.write(content);
  await Sharing.shareAsync(file.uri, { dialogTitle: name });
}
