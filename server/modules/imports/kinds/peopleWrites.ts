import type { User } from '@chalkline/domain/users';
import { splitIntoBatches } from '../../../db/batches';
import { saveChanges } from '../../../db/records';
import { auditAccountChange, revokeReplacedContacts } from '../../users/accounts';
import { userColumns } from '../../users/records';
import { indexPeople, type SearchablePerson } from '../../users/search';
import { indexBatchSize, type ImportContext } from './importer';
import type { AccountChanges } from './people';

/** Stores and audits changes that the plan has checked, and returns the Users as they will be. */
export function storeAccountChanges(
  ctx: ImportContext,
  changesByUserId: Map<string, AccountChanges>,
): User[] {
  const users = ctx.db.all<User>(
    `SELECT ${userColumns} FROM json_each(?) entry CROSS JOIN users u ON u.id = entry.value`,
    JSON.stringify([...changesByUserId.keys()]),
  );
  const revisions = users.map((before) => {
    const changes = changesByUserId.get(before.id) ?? {};
    saveChanges(ctx.db, 'users', before, changes);
    const after = { ...before, ...changes, version: before.version + 1 };
    revokeReplacedContacts(ctx, before, after);
    return { before, after };
  });
  // After all the updates, so that the audit rows are consecutive inserts.
  for (const { before, after } of revisions) auditAccountChange(ctx, before, after);
  return revisions.map(({ after }) => after);
}

export function indexPlannedPeople({ db, institution }: ImportContext, people: SearchablePerson[]): void {
  for (const batch of splitIntoBatches(people, indexBatchSize))
    indexPeople(
      db,
      batch.map((person) => ({ ...person, institutionId: institution.id })),
    );
}
