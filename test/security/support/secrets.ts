import { newId } from '@chalkline/server/db/db';
import type { UserClient } from '../../../dev/apiClient';

const idPattern = /\b[0-9A-Z]{26}\b/g;

interface Secret {
  description: string;
  viewerIds: Set<string>;
  isIn(text: string, ids: string[]): boolean;
}

/** Records who may see which ids and texts, so that any reply can be searched for a leak. */
export class SecretRegistry {
  private readonly secrets: Secret[] = [];

  private addSecret(description: string, viewers: UserClient[], isIn: Secret['isIn']) {
    this.secrets.push({ description, isIn, viewerIds: new Set(viewers.map(({ user }) => user.id)) });
  }

  /** Ids sort by creation, so this covers every record made since `startId`, side effects included. */
  protectIdsSince(startId: string, description: string, viewers: UserClient[]) {
    const endId = newId();
    this.addSecret(description, viewers, (_, ids) => ids.some((id) => id > startId && id < endId));
  }

  /** Protects the id of every record that `create` makes, and returns its result. */
  async protectRecords<Result>(description: string, viewers: UserClient[], create: () => Promise<Result>) {
    const startId = newId();
    const result = await create();
    this.protectIdsSince(startId, description, viewers);
    return result;
  }

  protectValues(description: string, viewers: UserClient[], values: (string | number)[]) {
    this.addSecret(description, viewers, (text) => values.some((value) => text.includes(String(value))));
  }

  /** The descriptions of the secrets in `text` that `userId` may not see. */
  findLeaks(text: string, userId?: string): string[] {
    const ids = text.match(idPattern) ?? [];
    return this.secrets
      .filter((secret) => !secret.viewerIds.has(userId) && secret.isIn(text, ids))
      .map(({ description }) => description);
  }
}
