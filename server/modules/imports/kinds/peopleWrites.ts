import type { User } from '@chalkline/domain/users';
import { splitIntoBatches } from '../../../db/batches';
import { saveChanges } from '../../../db/records';
import type { StagingDb } from '../../../db/stagingDb';
import { auditAccountChange, revokeReplacedContacts } from '../../users/accounts';
import { userColumns } from '../../users/records';
import { indexPeople, type SearchablePerson } from '../../users/search';
import type { ImportContext } from './importer';
import { indexInBatches } from './indexing';
import type { AccountChanges } from './people';

/** Bounds the stored Users that are in memory at one time. */
const readBatchSize = 2000;

/** Stores and audits changes that the plan has checked. `onChange` gets each User as they will be. */
export function storeAccountChanges(
  ctx: ImportContext,
  db: StagingDb,
  changesByUserId: Map<string, AccountChanges>,
  onChange?: (user: User) => void,
): void {
  db.groupWrites(() => {
    for (const userIds of splitIntoBatches([...changesByUserId.keys()], readBatchSize)) {
      const users = db.all<User>(
        `SELECT ${userColumns} FROM json_each(?) entry CROSS JOIN users u ON u.id = entry.value`,
        JSON.stringify(userIds),
      );
      for (const before of users) {
        const changes = changesByUserId.get(before.id) ?? {};
        saveChanges(db, 'users', before, changes);
        const after = { ...before, ...changes, version: before.version + 1 };
        revokeReplacedContacts(ctx, before, after);
        auditAccountChange(ctx, before, after);
        onChange?.(after);
      }
    }
  });
}

export function indexPlannedPeople({ db, institution }: ImportContext, people: SearchablePerson[]): void {
  indexInBatches(db, 'userSearch', people, (batch) =>
    indexPeople(
      db,
      batch.map((person) => ({ ...person, institutionId: institution.id })),
    ),
  );
}
