import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryKey } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { queryClient } from './api/queries';

interface SavedRead {
  userId: string;
  appVersion?: string;
  queryKey: QueryKey;
  data: unknown;
  savedAt: number;
}

// Android allows 6 MB in all and 2 MB an entry, and a character may take three bytes.
// These caps, in characters, leave room for drafts.
const caps = { entry: 300_000, total: 1_200_000 };
const prefix = 'read:';

/** The size of every entry, oldest first. */
const sizes = new Map<string, number>();
let stopSaving: (() => void) | undefined;

const storedKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

async function save(key: string, read: SavedRead) {
  const text = JSON.stringify(read);
  if (text.length > caps.entry) return;
  sizes.delete(key);
  sizes.set(key, text.length);

  let total = [...sizes.values()].reduce((sum, size) => sum + size, 0);
  const dropped: string[] = [];
  for (const [oldKey, size] of sizes) {
    if (total <= caps.total) break;
    total -= size;
    sizes.delete(oldKey);
    dropped.push(oldKey);
  }
  await Promise.all([dropped.length && AsyncStorage.multiRemove(dropped), AsyncStorage.setItem(key, text)]);
}

/** Replaces what is in memory with one User's saved reads, and saves theirs from now on. */
export async function openSavedReads(userId?: string): Promise<void> {
  const appVersion = Constants.expoConfig?.version;
  const entries = (await AsyncStorage.multiGet(await storedKeys()))
    .flatMap(([key, text]) => (text ? [{ key, size: text.length, read: JSON.parse(text) as SavedRead }] : []))
    .sort((one, other) => one.read.savedAt - other.read.savedAt);

  stopSaving?.();
  queryClient.clear();
  sizes.clear();
  for (const { key, size, read } of entries) {
    sizes.set(key, size);
    if (read.userId !== userId || read.appVersion !== appVersion) continue;
    queryClient.setQueryDefaults(read.queryKey.slice(0, 1), { gcTime: Infinity });
    queryClient.setQueryData(read.queryKey, read.data, { updatedAt: 0 });
  }
  if (!userId) return;

  stopSaving = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success' || !event.query.meta?.saved) return;
    const { queryHash, queryKey, state } = event.query;
    const read = { userId, appVersion, queryKey, data: state.data, savedAt: Date.now() };
    // A full device loses only the offline copy.
    save(`${prefix}${userId}:${queryHash}`, read).catch(() => undefined);
  });
}

export async function wipeSavedReads(): Promise<void> {
  stopSaving?.();
  sizes.clear();
  const keys = await storedKeys();
  if (keys.length) await AsyncStorage.multiRemove(keys);
}
