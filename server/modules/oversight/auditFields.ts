import { roleNames, type Role } from '@chalkline/domain/access';
import { formatDate, formatMonth, formatTime } from '@chalkline/domain/dates';
import type { ExamComponent } from '@chalkline/domain/exams/exams';
import { fileNameOf } from '@chalkline/domain/files';
import type { Institution } from '@chalkline/domain/institutions';
import { formatMoney } from '@chalkline/domain/money';
import type { GradeBand } from '@chalkline/domain/results/grades';
import type { Scoped } from '../../context';
import { formatIdentifier } from './auditActions';

/** The `before` or `after` of an audit row. */
export type Snapshot = Record<string, unknown>;

// A snapshot is stored JSON, so each formatter declares the type that its field is recorded with.
type Formatter<Value = never> = (value: Value, ctx: Scoped, snapshot: Snapshot) => string;

const formatAmount: Formatter<number> = (amount, ctx) => formatMoney(amount, ctx.institution);
const formatPercent = (percent: number) => `${percent}%`;
const formatPlainValue = (value: string | number | boolean) =>
  typeof value === 'boolean' ? (value ? 'Yes' : 'No') : String(value);

const createListFormatter =
  <Item>(formatItem: Formatter<Item>): Formatter<Item[]> =>
  (items, ctx, snapshot) =>
    items.map((item) => formatItem(item, ctx, snapshot)).join(', ');

const formatPayLines = createListFormatter<{ name: string; amount: number; kind?: string }>(
  ({ name, amount, kind }, ctx) =>
    `${name} ${formatMoney(kind === 'deduction' ? -amount : amount, ctx.institution)}`,
);

function formatComponent({ name, maxMarks, outcomeWeights }: ExamComponent, { db }: Scoped): string {
  const weights = Object.entries(outcomeWeights).map(
    ([id, weight]) =>
      `${db.value('SELECT code FROM outcomes WHERE id = ?', id) ?? 'Deleted outcome'} × ${weight}`,
  );
  return `${name} out of ${maxMarks}${weights.length > 0 ? ` (${weights.join(', ')})` : ''}`;
}

const getStudentName = (studentId: string, { db }: Scoped) =>
  db.value('SELECT u.name FROM students s JOIN users u ON u.id = s.userId WHERE s.id = ?', studentId) ?? '';

const formatBell = ({ period, start, end }: Institution['bellTimes'][number]) =>
  `Period ${period}: ${formatTime(start)} to ${formatTime(end)}`;

const formattersByField: Record<string, Formatter> = {
  ...Object.fromEntries(
    ['amount', 'basic', 'credit', 'fine', 'gross', 'net', 'total', 'value', 'waived'].map((field) => [
      field,
      formatAmount,
    ]),
  ),
  ...Object.fromEntries(
    ['approvedOn', 'date', 'dueDate', 'joinedOn', 'leftOn', 'paidOn'].map((field) => [field, formatDate]),
  ),
  ...Object.fromEntries(['fineStatus', 'kind', 'method', 'type'].map((field) => [field, formatIdentifier])),
  allowances: formatPayLines,
  bands: createListFormatter<GradeBand>(({ grade, minPercent }) => `${grade} from ${minPercent}%`),
  bellTimes: createListFormatter(formatBell),
  components: createListFormatter(formatComponent),
  credited: (amount: number, ctx) => (amount > 0 ? formatMoney(amount, ctx.institution) : ''),
  deductions: formatPayLines,
  duties: (duties: string[]) => duties.map(formatIdentifier).join(', ') || 'None',
  laterDueDates: createListFormatter(formatDate),
  lines: formatPayLines,
  logoUrl: fileNameOf,
  month: formatMonth,
  // An invoice's `paid` is an amount, and a leave request's is a boolean.
  paid: (paid: number | boolean, ctx) =>
    typeof paid === 'number' ? formatMoney(paid, ctx.institution) : formatPlainValue(paid),
  percent: formatPercent,
  reportedAmount: (amount: number, { institution }, { reportedCurrency }) =>
    formatMoney(amount, { country: institution.country, currency: String(reportedCurrency) }),
  role: (role: Role) => roleNames[role],
  status: (status: string) => (status === 'review' ? 'Under review' : formatIdentifier(status)),
  studentIds: createListFormatter(getStudentName),
  target: formatPercent,
};

const labelsByField: Record<string, string> = {
  approverName: 'Approved by',
  basic: 'Basic pay',
  className: 'Class',
  credited: 'Kept as credit',
  currentYear: 'Year',
  email: 'E-mail',
  feeHeadName: 'Fee',
  graduate: 'Graduated',
  gross: 'Gross pay',
  invoiceCount: 'Invoices',
  keepBack: 'Kept back',
  keptCount: 'Invoices kept',
  leave: 'Left',
  leaveDaysUnpaid: 'Unpaid leave days',
  lines: 'Allowances and deductions',
  logoUrl: 'Logo',
  net: 'Net pay',
  percent: 'Concession',
  profileId: 'Gateway profile',
  promote: 'Promoted',
  reportedAmount: 'Reported by the gateway',
  staffCount: 'Staff',
  staffNo: 'Staff number',
  studentCount: 'Students',
  studentIds: 'Students',
  voidedCount: 'Invoices voided',
};

/** Internal identifiers, and values that the entry's title, subject or reason already states. */
export const hiddenFields = new Set([
  ...['id', 'institutionId', 'revisionId', 'studentId', 'trustId', 'version'],
  ...[
    'applies',
    'chosenCount',
    'exemptCount',
    'reason',
    'reportedCurrency',
    'reversed',
    'studentName',
    'undecided',
  ],
]);

/** Memoizes in `labelsByField`. Field names come from the code, so their number is small. */
export const getFieldLabel = (field: string) => (labelsByField[field] ??= formatIdentifier(field));

/** Null when the field has no value in `snapshot`. */
export function formatField(ctx: Scoped, snapshot: Snapshot | null, field: string): string | null {
  const value = snapshot?.[field];
  if (field === 'duties' && snapshot?.role === 'admin' && value == null) return 'Full access';
  if (!snapshot || value == null) return null;
  const format = formattersByField[field] ?? formatPlainValue;
  return format(value as never, ctx, snapshot) || null;
}
