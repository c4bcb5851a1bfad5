import { sumField } from '@chalkline/domain/collections';
import type { FeeHead } from '@chalkline/domain/fees/heads';
import type { RunSummary } from '@chalkline/domain/fees/invoices';
import { getConcessionAmount, splitIntoInstalments } from '@chalkline/domain/fees/rules';
import type { Concession } from '@chalkline/domain/fees/waivers';
import type { Scoped } from '../../context';
import { splitIntoBatches } from '../../db/batches';
import { nameKey } from '../../db/search';
import { classMembersSql, feeHeadColumns } from './heads';
import type { InvoiceDraft } from './issuing';

const studentsPerBatch = 50;

export type ClassYear = Pick<RunSummary, 'className' | 'year'>;

interface ClassMember {
  id: string;
  concessions: Pick<Concession, 'percent' | 'feeHeadName' | 'reason'>[];
}

interface PlannedInvoice extends InvoiceDraft {
  waivers: { amount: number; reason: string }[];
}

/** Each percentage is of the full `itemAmount`. Together they never exceed it. */
function planWaivers({ concessions }: ClassMember, head: FeeHead, itemAmount: number) {
  const waivers: PlannedInvoice['waivers'] = [];
  for (const { percent, feeHeadName, reason } of concessions) {
    if (feeHeadName && nameKey(feeHeadName) !== nameKey(head.name)) continue;
    const amount = Math.min(
      getConcessionAmount(itemAmount, percent),
      itemAmount - sumField(waivers, 'amount'),
    );
    if (amount > 0) waivers.push({ amount, reason: `${reason} (${percent}% of ${head.name})` });
  }
  return waivers;
}

function getLiableMembers({ db }: Scoped, head: FeeHead, members: ClassMember[]): ClassMember[] {
  const exceptionIds = new Set(
    db.column(
      'SELECT studentId FROM feeHeadStudents WHERE feeHeadId = ? AND applies = ?',
      head.id,
      Number(head.optional),
    ),
  );
  return members.filter(({ id }) => (head.optional ? exceptionIds.has(id) : !exceptionIds.has(id)));
}

const getBilledStudentIds = ({ db }: Scoped, feeHeadId: string, instalment: number, members: ClassMember[]) =>
  new Set(
    db.column(
      'SELECT billedStudentId FROM invoiceItems WHERE feeHeadId = ? AND instalment = ? AND billedStudentId BETWEEN ? AND ?',
      feeHeadId,
      instalment,
      members[0]?.id,
      members.at(-1)?.id,
    ),
  );

/** The class in order of id, in batches small enough to bill without holding up other requests. */
export function getMemberBatches(
  { db, institution }: Scoped,
  { className, year }: ClassYear,
): ClassMember[][] {
  const members = db.all<ClassMember>(
    `SELECT s.id, (SELECT json_group_array(json_object('percent', percent, 'feeHeadName', feeHeadName, 'reason', reason))
                   FROM concessions WHERE studentId = s.id) AS "concessions:json"
     FROM (${classMembersSql}) s ORDER BY s.id`,
    { scope: institution.id, className, year },
  );
  return splitIntoBatches(members, studentsPerBatch);
}

/** The invoices that a run would issue now to one batch of `members`. The preview and the run both use it. */
export function planInvoices(ctx: Scoped, { className, year }: ClassYear, members: ClassMember[]) {
  const heads = ctx.db.all<FeeHead>(
    `SELECT ${feeHeadColumns} FROM feeHeads h WHERE institutionId = ? AND year = ? AND className = ? ORDER BY dueDate, id`,
    [ctx.institution.id, year, className],
  );
  const invoicesByKey = new Map<string, PlannedInvoice>();
  const headNames = new Set<string>();
  for (const head of heads) {
    const liableMembers = getLiableMembers(ctx, head, members);
    const instalments = splitIntoInstalments(head, ctx.institution.currency);
    for (const [instalment, { amount, dueDate }] of instalments.entries()) {
      const billedIds = getBilledStudentIds(ctx, head.id, instalment, members);
      const name =
        instalments.length > 1 ? `${head.name} (${instalment + 1} of ${instalments.length})` : head.name;
      for (const member of liableMembers.filter(({ id }) => !billedIds.has(id))) {
        const key = `${member.id} ${dueDate}`;
        const invoice = invoicesByKey.get(key) ?? { studentId: member.id, dueDate, items: [], waivers: [] };
        invoice.items.push({ feeHeadId: head.id, instalment, name, amount });
        invoice.waivers.push(...planWaivers(member, head, amount));
        invoicesByKey.set(key, invoice);
        headNames.add(head.name);
      }
    }
  }

  const invoices = [...invoicesByKey.values()];
  const totals = {
    studentCount: new Set(invoices.map(({ studentId }) => studentId)).size,
    invoiceCount: invoices.length,
    total: sumField(
      invoices.flatMap(({ items }) => items),
      'amount',
    ),
    waived: sumField(
      invoices.flatMap(({ waivers }) => waivers),
      'amount',
    ),
  };
  return { invoices, totals, headNames: [...headNames] };
}
