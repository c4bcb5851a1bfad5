import type { PaymentStatus } from '@chalkline/domain/fees/payments';
import type { PaymentGateway } from '../../adapters/gateway';
import type { Core, Scoped } from '../../context';
import { notSetUp } from '../../http/errors';

export interface OrderRecord {
  id: string;
  institutionId: string;
  studentId: string;
  amount: number;
  status: PaymentStatus;
  checkoutUrl: string | null;
  createdAt: string;
  reportedAmount: number | null;
}

/** A GatewayOrder, for `gatewayOrders o`. */
export const orderColumns = `o.id, o.amount, o.date, o.status, o.mismatched AS "mismatched:bool", o.reportedAmount,
  o.reportedCurrency, (SELECT min(id) FROM payments WHERE gatewayOrderId = o.id) AS paymentId,
  (SELECT name FROM students JOIN users ON users.id = userId WHERE students.id = o.studentId) AS studentName`;

/** Checks no scope. */
export const findOrder = ({ db }: Core, id: string) =>
  db.get<OrderRecord>('SELECT * FROM gatewayOrders WHERE id = ?', id);

export const countMismatchedOrders = ({ db, institution }: Scoped): number =>
  db.number('SELECT count(*) FROM gatewayOrders WHERE institutionId = ? AND mismatched', institution.id);

export const getGatewayProfileId = ({ db, institution }: Scoped): string | null =>
  db.value('SELECT profileId FROM gatewayProfiles WHERE institutionId = ?', institution.id) ?? null;

export function requireGateway({ gateway }: Core): PaymentGateway {
  if (!gateway) throw notSetUp('Online payment is not set up. Please pay at the office.');
  return gateway;
}
