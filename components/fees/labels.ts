import type { Invoice } from '@chalkline/domain/fees/invoices';
import type { PaymentMethod, PaymentStatus } from '@chalkline/domain/fees/payments';
import type { InvoiceStatus } from '@chalkline/domain/fees/rules';
import type { Topic } from '@/constants/topics';
import type { BadgeProps } from '../ui/Badge';

export const feeTopics = {
  heads: { icon: 'pricetags', tone: 'secondary' },
  generation: { icon: 'documents', tone: 'info' },
  invoices: { icon: 'document-text', tone: 'primary' },
  receipts: { icon: 'receipt', tone: 'success' },
  online: { icon: 'card', tone: 'primary' },
  collections: { icon: 'bar-chart', tone: 'primary' },
  dues: { icon: 'hourglass', tone: 'warning' },
  overdue: { icon: 'alert-circle', tone: 'danger' },
  waivers: { icon: 'gift', tone: 'pink' },
  credit: { icon: 'swap-horizontal', tone: 'info' },
} satisfies Record<string, Topic>;

export const methodLabels: Record<PaymentMethod, string> = {
  cash: 'Cash',
  cheque: 'Cheque',
  online: 'Online',
};
export const getMethodOptions = (methods: PaymentMethod[]) =>
  methods.map((value) => ({ value, label: methodLabels[value] }));

export const overdueBadge: BadgeProps = { label: 'Overdue', ...feeTopics.overdue };
export const reversedBadge: BadgeProps = { label: 'Reversed', tone: 'danger', icon: 'arrow-undo' };
export const voidedBadge: BadgeProps = { label: 'Voided', tone: 'neutral', icon: 'ban' };

const invoiceBadges: Record<InvoiceStatus, BadgeProps> = {
  unpaid: { label: 'Unpaid', tone: 'warning', icon: 'time' },
  partial: { label: 'Partial', tone: 'info', icon: 'pie-chart' },
  paid: { label: 'Paid', tone: 'success', icon: 'checkmark-circle' },
  waived: { label: 'Waived', ...feeTopics.waivers },
};
export const getInvoiceBadge = ({ status, voided }: Invoice) =>
  voided ? voidedBadge : invoiceBadges[status];

const paymentBadges: Record<PaymentStatus, BadgeProps> = {
  pending: { label: 'Pending', tone: 'warning', icon: 'time' },
  success: { label: 'Received', tone: 'success', icon: 'checkmark-circle' },
  failed: { label: 'Failed', tone: 'danger', icon: 'close-circle' },
};

export function getPaymentBadge(payment: {
  status: PaymentStatus;
  mismatched?: boolean;
  reversed?: boolean;
}): BadgeProps {
  if (payment.mismatched) return { label: 'To review', tone: 'danger', icon: 'warning' };
  return payment.reversed ? reversedBadge : paymentBadges[payment.status];
}
