import { serverUrl } from '@/services/api/http';
import type { PushGateway, PushNotification } from '@/services/push/gateway';
import { newKey } from '@/utils/keys';
import { createScriptedPushGateway } from './scriptedPushGateway';
import { showNotification } from './showNotification';

const pollIntervalMs = 1000;

/** Collects pushes from dev/standIns/pushRelay.ts. On a server without that relay, `register` gives null. */
export function createLocalPushGateway(): PushGateway {
  const token = `local-${newKey()}`;
  const { onReceive, onOpen, emitReceive, emitOpen } = createScriptedPushGateway(token);
  let pollTimer: ReturnType<typeof setInterval> | undefined;

  /** Resolves to false when the server has no relay. */
  async function collectPushes(): Promise<boolean> {
    const response = await fetch(`${serverUrl()}/dev/push/${token}`);
    if (!response.ok) return false;
    for (const push of (await response.json()) as PushNotification[]) {
      emitReceive(push);
      showNotification(push, () => emitOpen(push));
    }
    return true;
  }

  async function register() {
    if (!(await collectPushes())) return null;
    // A poll that fails offline leaves its pushes in the relay for the next one.
    pollTimer ??= setInterval(() => collectPushes().catch(() => undefined), pollIntervalMs);
    return token;
  }

  return { register, onReceive, onOpen };
}
