import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { saveRegister } from '@chalkline/domain/attendance/registers';
import { createDiaryEntry } from '@chalkline/domain/diary';
import type { Endpoint } from '@chalkline/domain/endpoint';
import { uploadAndRequest } from './api/client';
import { isRefusal, statusOf } from './api/http';
import { reloadReads } from './api/queries';
import { confirm } from './feedback';
import { discardCopy, keepCopy } from './files/device';
import { pickedFilesIn, replacePickedFiles } from './files/pick';
import { currentUserId } from './session';

const endpoints = { diary: createDiaryEntry, attendance: saveRegister } satisfies Record<string, Endpoint>;

/** Stored on devices: a later release must still read this shape. */
export interface Draft {
  /** Also its Idempotency-Key, so it lands once however often it is sent. */
  key: string;
  kind: keyof typeof endpoints;
  userId: string;
  queuedAt: number;
  input: Record<string, unknown>;
  /** Why the server turned it down. It then waits to be edited or discarded. */
  refusal?: string;
}

/** The signed-in User's unsent drafts, oldest first. */
export const useDrafts = create<{ drafts: Draft[] }>(() => ({ drafts: [] }));

const prefixOf = (userId: string) => `draft:1:${userId}:`;
const store = (draft: Draft) =>
  AsyncStorage.setItem(prefixOf(draft.userId) + draft.key, JSON.stringify(draft));

export async function draftsOf(userId: string): Promise<Draft[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefixOf(userId)));
  return (await AsyncStorage.multiGet(keys))
    .flatMap(([, text]) => (text ? [JSON.parse(text) as Draft] : []))
    .sort((one, other) => one.queuedAt - other.queuedAt);
}

async function show(userId: string) {
  const drafts = await draftsOf(userId);
  if (userId === currentUserId()) useDrafts.setState({ drafts });
  return drafts;
}

type NewDraft = Pick<Draft, 'key' | 'kind' | 'userId'> & { input: object };

async function queueDraft({ input, ...draft }: NewDraft) {
  await store({ ...draft, queuedAt: Date.now(), input: await replacePickedFiles(input, keepCopy) });
  await show(draft.userId);
}

async function discardDraft({ key, userId, input }: Draft): Promise<void> {
  await AsyncStorage.removeItem(prefixOf(userId) + key);
  const stillHeld = (await show(userId))
    .flatMap((draft) => pickedFilesIn(draft.input))
    .map((file) => file.key);
  await Promise.allSettled(
    pickedFilesIn(input)
      .filter((file) => !stillHeld.includes(file.key))
      .map(discardCopy),
  );
}

export async function confirmAndDiscard(draft: Draft) {
  const question = {
    title: 'Discard this draft?',
    message: 'It has not been sent.',
    action: 'Discard',
    destructive: true,
  };
  if (await confirm(question)) await discardDraft(draft);
}

const postDraft = ({ key, kind, userId, input }: NewDraft) =>
  uploadAndRequest<Endpoint>(endpoints[kind], input, { key, asUserId: userId });

/** Queues the draft when the server gives no response or the session has expired; any other failure is thrown. Replaces a queued draft with the same key. */
export async function sendOrQueueDraft(draft: NewDraft): Promise<'sent' | 'queued'> {
  if (onlineManager.isOnline()) {
    try {
      await postDraft(draft);
      const replacedDraft = useDrafts.getState().drafts.find(({ key }) => key === draft.key);
      if (replacedDraft) await discardDraft(replacedDraft);
      return 'sent';
    } catch (error) {
      if (statusOf(error) !== 0 && statusOf(error) !== 401) throw error;
    }
  }
  await queueDraft(draft);
  return 'queued';
}

/** False when the draft was edited or discarded while it was being sent. */
const isStillQueued = async ({ userId, key, queuedAt }: Draft) =>
  (await draftsOf(userId)).some((draft) => draft.key === key && draft.queuedAt === queuedAt);

async function sendDraft(draft: Draft) {
  const { userId } = draft;
  try {
    await postDraft(draft);
    await reloadReads();
    if (await isStillQueued(draft)) await discardDraft(draft);
  } catch (error) {
    if (!isRefusal(error) || !(await isStillQueued(draft))) return;
    await store({ ...draft, refusal: error.message });
    await show(userId);
  }
}

let sending = Promise.resolve();

function sendDrafts(userId: string): Promise<void> {
  const sendWaiting = async () => {
    for (const draft of await show(userId)) {
      if (!draft.refusal && onlineManager.isOnline()) await sendDraft(draft);
    }
  };
  return (sending = sending.then(sendWaiting, sendWaiting));
}

/** Sends a User's drafts now, when the connection returns, and every half minute. Returns a way to stop. */
export function keepSendingDrafts(userId: string): () => void {
  const send = () => void sendDrafts(userId);
  send();
  const stopListening = onlineManager.subscribe(send);
  const timer = setInterval(() => useDrafts.getState().drafts.length && send(), 30_000);
  return () => {
    stopListening();
    clearInterval(timer);
    useDrafts.setState({ drafts: [] });
  };
}
