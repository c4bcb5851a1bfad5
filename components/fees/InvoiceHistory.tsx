import { formatDate, formatLocalTime } from '@chalkline/domain/dates';
import type { Invoice } from '@chalkline/domain/fees/invoices';
import type { Payment } from '@chalkline/domain/fees/payments';
import { listWaivers, reverseWaiver } from '@chalkline/domain/fees/waivers';
import { dotted } from '@chalkline/domain/words';
import { useNav } from '@/hooks/useNav';
import { useMoney } from '@/hooks/useProfile';
import { useAll, type Read } from '@/hooks/useRead';
import { ReasonButton } from '../form/ReasonButton';
import { Section } from '../ui/Layout';
import { Loaded } from '../ui/States';
import { Table } from '../ui/Table';
import { Text } from '../ui/Text';
import { getPaymentBadge, methodLabels, reversedBadge } from './labels';

export function InvoicePayments({ read, hint }: { read: Read<Payment[]>; hint?: string }) {
  const nav = useNav();
  const formatAmount = useMoney();
  return (
    <Section title="Payments">
      <Loaded read={read}>
        {(payments) =>
          payments.length === 0 ? (
            <Text muted>No payments</Text>
          ) : (
            <Table
              items={payments}
              exportColumns={[]}
              getRow={(payment) => ({
                title: dotted(methodLabels[payment.method], payment.receiptNo),
                subtitle: formatLocalTime(payment.localTime),
                value: formatAmount(payment.amount),
                badge: getPaymentBadge(payment),
              })}
              onItemPress={({ id }) => nav.go('Payment', { id })}
            />
          )
        }
      </Loaded>
      {hint ? (
        <Text variant="caption" muted>
          {hint}
        </Text>
      ) : null}
    </Section>
  );
}

export function InvoiceWaivers({ invoice }: { invoice: Invoice }) {
  const formatAmount = useMoney();
  const read = useAll(listWaivers, { invoiceId: invoice.id });
  const hasWaivers = read.data ? read.data.length > 0 : invoice.waived > 0;
  if (!hasWaivers) return null;
  return (
    <Section title="Waivers">
      <Loaded read={read}>
        {(waivers) => (
          <Table
            items={waivers}
            exportColumns={[]}
            getRow={({ amount, reason, date, grantedBy, reversed }) => ({
              title: formatAmount(amount),
              subtitle: dotted(reason, grantedBy, formatDate(date)),
              badge: reversed && reversedBadge,
            })}
            renderActions={({ id, amount, reversed }) =>
              !reversed && (
                <ReasonButton
                  compact
                  label="Reverse"
                  accessibilityLabel={`Reverse the waiver of ${formatAmount(amount)}`}
                  title="Reverse this waiver"
                  warning={`${formatAmount(amount)} will be owed again.`}
                  endpoint={reverseWaiver}
                  input={{ id }}
                  successMessage="Waiver reversed"
                />
              )
            }
          />
        )}
      </Loaded>
    </Section>
  );
}
