import { formatDate, formatLocalTime } from '@chalkline/domain/dates';
import { listPayments } from '@chalkline/domain/fees/payments';
import { listWaivers, reverseWaiver } from '@chalkline/domain/fees/waivers';
import { dotted } from '@chalkline/domain/words';
import { useNav } from '@/hooks/useNav';
import { useMoney } from '@/hooks/useProfile';
import { useAll } from '@/hooks/useRead';
import { ReasonButton } from '../form/ReasonButton';
import { Section } from '../ui/Layout';
import { Loaded } from '../ui/States';
import { Table } from '../ui/Table';
import { Text } from '../ui/Text';
import { getPaymentBadge, methodLabels, reversedBadge } from './labels';

export function InvoicePayments({ invoiceId }: { invoiceId: string }) {
  const nav = useNav();
  const formatAmount = useMoney();
  const read = useAll(listPayments, { invoiceId });
  return (
    <Section title="Payments">
      <Loaded read={read}>
        {(payments) =>
          payments.length === 0 ? (
            <Text muted>No payments yet</Text>
          ) : (
            <Table
              items={payments}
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
    </Section>
  );
}

export function InvoiceWaivers({ invoiceId }: { invoiceId: string }) {
  const formatAmount = useMoney();
  const { data: waivers } = useAll(listWaivers, { invoiceId });
  if (!waivers?.length) return null;
  return (
    <Section title="Waivers">
      <Table
        items={waivers}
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
    </Section>
  );
}
