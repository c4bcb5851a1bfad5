import { del, get, set } from 'idb-keyval';
import type * as phone from './device';

export const contentOf: typeof phone.contentOf = async ({ key, uri }) =>
  (await get<Blob>(key)) ?? (await fetch(uri)).blob();

export const keepCopy: typeof phone.keepCopy = async (file) => {
  await set(file.key, await contentOf(file));
  return file;
};

export const discardCopy: typeof phone.discardCopy = ({ key }) => del(key);

export const offerFile: typeof phone.offerFile = async (name, content) => {
  const href = URL.createObjectURL(new Blob([content]));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
};

export const openFile: typeof phone.openFile = offerFile;
