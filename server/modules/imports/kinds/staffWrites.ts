import type { SalaryStructure } from '@chalkline/domain/payroll/salaries';
import { refreshDrafts } from '../../payroll/drafts';
import { storeSalaryTerms, type SalaryTerms } from '../../payroll/salaries';
import { insertAccount, type NewAccount } from '../../users/accounts';
import type { ImportContext, PlanWriter } from './importer';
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

export const createStaffWriter = (
  ctx: ImportContext,
  { newAccounts, changesByUserId, salaries }: StaffChanges,
): PlanWriter => ({
  stageWrites(reportProgress) {
    const changedUsers = storeAccountChanges(ctx, changesByUserId);
    for (const account of newAccounts) insertAccount(ctx, account);
    indexPlannedPeople(
      ctx,
      [...changedUsers, ...newAccounts].map(({ id, name, staffNo, phone }) => ({
        id,
        name,
        number: staffNo,
        phones: [phone],
      })),
    );
    salaries.forEach(({ owner, terms, stored }, index) => {
      storeSalaryTerms(ctx, owner, terms, stored);
      reportProgress(index / salaries.length);
    });
  },
  finishWrites: () =>
    refreshDrafts(
      ctx,
      salaries.map(({ owner }) => owner.userId),
    ),
});
