import type { SalaryStructure } from '@chalkline/domain/payroll/salaries';
import { refreshDrafts } from '../../payroll/drafts';
import { storeSalaryTerms, type SalaryTerms } from '../../payroll/salaries';
import { insertAccount, type NewAccount } from '../../users/accounts';
import type { SearchablePerson } from '../../users/search';
import type { FinishWrites, ImportContext, PlanWriter } from './importer';
import type { AccountChanges } from './people';
import { indexPlannedPeople, storeAccountChanges } from './peopleWrites';

export interface SalaryChange {
  owner: Pick<SalaryStructure, 'userId' | 'name'>;
  terms: SalaryTerms;
  stored?: SalaryStructure;
}

interface StaffChanges {
  newAccounts: NewAccount[];
  changesByUserId: Map<string, AccountChanges>;
  salaries: SalaryChange[];
}

const describeStaff = ({ id, name, staffNo, phone }: NewAccount): SearchablePerson => ({
  id,
  name,
  number: staffNo,
  phones: [phone],
});

const createFinisher =
  (ctx: ImportContext, userIds: string[]): FinishWrites =>
  () =>
    refreshDrafts(ctx, userIds);

export const createStaffWriter = (
  ctx: ImportContext,
  { newAccounts, changesByUserId, salaries }: StaffChanges,
): PlanWriter => ({
  stageWrites(db, reportProgress) {
    const changedPeople: SearchablePerson[] = [];
    storeAccountChanges(ctx, db, changesByUserId, (user) => changedPeople.push(describeStaff(user)));
    for (const account of newAccounts) insertAccount(ctx, account);
    indexPlannedPeople(ctx, [...changedPeople, ...newAccounts.map(describeStaff)]);
    db.groupWrites(() =>
      salaries.forEach(({ owner, terms, stored }, index) => {
        storeSalaryTerms(ctx, owner, terms, stored);
        reportProgress(index / salaries.length);
      }),
    );
    return createFinisher(
      ctx,
      salaries.map(({ owner }) => owner.userId),
    );
  },
});
