import type { Core } from '../../context';
import { found } from '../../http/errors';
import type { Outgoing, Wording } from '../outbox/queue';

interface CopySource {
  id: string;
  subject: string | null;
  body: string;
  sender: string | null;
  institution: string;
}

export function getCopyWording({ db }: Core, { channel, about, userId }: Outgoing): Wording {
  const source = db.get<CopySource>(
    `SELECT m.id, m.subject, m.body, u.name AS sender, i.name AS institution
     FROM messages m JOIN institutions i ON i.id = m.institutionId LEFT JOIN users u ON u.id = m.senderId
     WHERE m.id = ?`,
    about,
  );
  const { id, body, sender, institution, subject: storedSubject } = found(source, 'Message');
  const defaultSubject = `New message from ${sender ?? institution}`;
  const subject = storedSubject ?? defaultSubject;
  if (channel !== 'push') {
    return { subject, text: body, values: { subject, institution, sender: sender ?? institution } };
  }
  // Typed text may hold marks or amounts, so none of it goes in a push.
  return {
    subject: sender === null ? subject : defaultSubject,
    text: institution,
    values: { messageId: id, userId: userId ?? '' },
  };
}
