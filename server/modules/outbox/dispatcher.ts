import { SendFailure } from '../../adapters/senders';
import type { Core } from '../../context';
import { yieldBetweenWrites } from '../../db/batches';
import { days, hours, instant, minutes } from '../../time';
import { codeWording } from '../auth/codes';
import { resetWording } from '../auth/links';
import { enqueuePendingCopies, isCopyObsolete } from '../messages/copies';
import { getCopyWording } from '../messages/wording';
import { inviteWording } from '../users/invites';
import { channels, type Channel, type Outgoing, type Purpose, type Wording } from './queue';

interface Queued extends Outgoing {
  id: number;
  tries: number;
  queuedAt: string;
}

const purposes: Record<Purpose, { giveUpAfter: number; word(core: Core, message: Outgoing): Wording }> = {
  code: { giveUpAfter: minutes(10), word: codeWording },
  reset: { giveUpAfter: hours(6), word: resetWording },
  invite: { giveUpAfter: days(3), word: inviteWording },
  notice: { giveUpAfter: days(3), word: getCopyWording },
};

const retryDelay = (tries: number) => Math.min(2000 * 2 ** tries, minutes(10));

function deliver(core: Core, message: Queued) {
  const { channel, purpose, recipient: to } = message;
  const { subject, text, values } = purposes[purpose].word(core, message);
  if (channel === 'email' || purpose === 'reset') return core.email?.send({ to, subject, text });
  if (channel === 'sms') return core.sms?.send({ to, purpose, text, values });
  return core.push?.send({ token: to, title: subject, body: text, data: values });
}

async function attempt(core: Core, message: Queued) {
  const outcome = { id: message.id, dueAt: instant(core, retryDelay(message.tries)) };
  if (message.purpose === 'notice' && isCopyObsolete(core, message)) {
    return { ...outcome, status: 'cancelled', lastError: null };
  }
  try {
    await deliver(core, message);
    return { ...outcome, status: 'sent', lastError: null };
  } catch (error) {
    const failure = error instanceof SendFailure ? error : new SendFailure('The message could not be sent');
    const tooOld = message.queuedAt < instant(core, -purposes[message.purpose].giveUpAfter);
    return {
      ...outcome,
      status: failure.permanent || tooOld ? 'failed' : 'waiting',
      lastError: failure.message,
    };
  }
}

/**
 * Sends what is queued, at least once. Each channel and purpose has a lane of its own, so a code
 * never waits behind an announcement, nor an SMS behind a dead mail server.
 */
export function createDispatcher(core: Core) {
  const { db } = core;
  const lanes = new Map<string, Promise<void>>();
  let stopped = false;

  // Kept until they are stored, or a full disk would have the same messages sent again every second.
  const unsavedOutcomes: Awaited<ReturnType<typeof attempt>>[] = [];

  function saveOutcomes() {
    if (unsavedOutcomes.length === 0) return;
    db.transaction(() => {
      for (const outcome of unsavedOutcomes) {
        db.run(
          `UPDATE outbox SET status = @status, lastError = @lastError, dueAt = @dueAt, tries = tries + 1
           WHERE id = @id AND status = 'waiting'`,
          outcome,
        );
      }
    });
    unsavedOutcomes.length = 0;
  }

  async function drain(channel: Channel, purpose: Purpose) {
    for (await yieldBetweenWrites(db); !stopped; await yieldBetweenWrites(db)) {
      saveOutcomes();
      const batch = db.all<Queued>(
        `SELECT * FROM outbox WHERE status = 'waiting' AND channel = ? AND purpose = ? AND dueAt <= ?
         ORDER BY dueAt LIMIT 8`,
        channel,
        purpose,
        instant(core),
      );
      if (!batch.length) return;
      unsavedOutcomes.push(...(await Promise.all(batch.map((message) => attempt(core, message)))));
      await db.externalWrite;
      saveOutcomes();
    }
  }

  async function drainPendingCopies() {
    do await yieldBetweenWrites(db);
    while (!stopped && enqueuePendingCopies(core));
  }

  const drainsByLane = new Map([['pending copies', drainPendingCopies]]);
  for (const purpose of Object.keys(purposes) as Purpose[]) {
    for (const channel of channels) {
      if (core[channel]) drainsByLane.set(`${channel} ${purpose}`, () => drain(channel, purpose));
    }
  }

  function wake() {
    for (const [lane, drainLane] of drainsByLane) {
      if (lanes.has(lane)) continue;
      const draining = drainLane()
        .catch((err: unknown) => core.log.error({ err, lane }, 'Sending stopped'))
        .finally(() => lanes.delete(lane));
      lanes.set(lane, draining);
    }
  }

  return {
    wake,
    /** Resolves when everything that is due has been tried. */
    async flush() {
      wake();
      while (lanes.size > 0) await Promise.all(lanes.values());
    },
    async stop() {
      stopped = true;
      await Promise.all(lanes.values());
    },
  };
}
