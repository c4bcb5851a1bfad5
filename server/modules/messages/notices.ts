import type { CopyChannel } from '@chalkline/domain/messages/messages';
import type { Scoped } from '../../context';
import { storeMessage } from './store';

export interface Notice {
  userIds: string[];
  /** All that a push shows, so it holds no marks, fees or pay figures. */
  subject: string;
  body: string;
  /** The screen it leads to, as the path of its URL: `fees?studentId=…`. */
  link?: string;
  /** Copies to send besides the app and push, to those who have not turned them off. */
  channels?: CopyChannel[];
}

/** Sends a message on the institution's behalf. Call inside the change's own transaction. */
export function sendNotice(ctx: Scoped, notice: Notice): void {
  if (notice.userIds.length > 0) storeMessage(ctx, notice);
}
