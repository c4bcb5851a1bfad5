import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';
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

type FileContent = Uint8Array<ArrayBuffer> | string;

// A file name holds 255 bytes, and a character may take four.
const maxBaseNameLength = 60;
const grantReadUriPermissionFlag = 1;

/** Also replaces the characters that java.net.URI rejects, such as the brackets of "Notes [1].pdf". */
function sanitizeFileName(name: string): string {
  const safeName = name.replace(/[/\\:*?"<>|%#^[\]]/g, '-');
  const extension = /\.\w{1,8}$/.exec(safeName)?.[0] ?? '';
  const baseName = safeName.slice(0, safeName.length - extension.length);
  return [...baseName].slice(0, maxBaseNameLength).join('') + extension;
}

/** Only the last shared file stays on the device. */
function writeSharedFile(name: string, content: FileContent): File {
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();
  directory.create();
  const file = new File(directory, sanitizeFileName(name));
  file.create();
  file.write(content);
  return file;
}

/** Hands a file to the user: the share sheet on a phone, a download in a browser. */
export async function offerFile(name: string, content: FileContent): Promise<void> {
  await Sharing.shareAsync(writeSharedFile(name, content).uri, { dialogTitle: name });
}

/** Like `offerFile`, but Android's share sheet lists no viewers, so there the file opens in one. */
export async function openFile(name: string, content: FileContent): Promise<void> {
  if (Platform.OS !== 'android') return offerFile(name, content);
  const intent = { data: writeSharedFile(name, content).contentUri, flags: grantReadUriPermissionFlag };
  // Rejects when no installed app handles the file's type.
  await startActivityAsync('android.intent.action.VIEW', intent).catch(() => offerFile(name, content));
}
