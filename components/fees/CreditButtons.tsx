import { applyCredit, refundCredit, type FeeAccount } from '@chalkline/domain/fees/accounts';
import { MoneyField, SegmentsField, TextField } from '../form/fields';
import { EndpointSheet, SheetButton } from '../form/Form';
import { getMethodOptions } from './labels';

export function CreditButtons({ account: { student, credit, outstanding } }: { account: FeeAccount }) {
  if (credit === 0) return null;
  return (
    <>
      {outstanding > 0 && (
        <SheetButton
          compact
          variant="secondary"
          label="Use credit"
          renderSheet={(close) => (
            <EndpointSheet
              title="Use credit"
              submitLabel="Use credit"
              endpoint={applyCredit}
              initialValues={{ id: student.id, amount: Math.min(credit, outstanding) }}
              successMessage="Credit used"
              onClose={close}
            >
              <MoneyField
                name="amount"
                label="Amount"
                hint="Settles the oldest invoice first. No receipt is made."
              />
            </EndpointSheet>
          )}
        />
      )}
      <SheetButton
        compact
        variant="secondary"
        label="Refund credit"
        renderSheet={(close) => (
          <EndpointSheet
            title="Record a refund"
            submitLabel="Record refund"
            endpoint={refundCredit}
            initialValues={{ id: student.id, amount: credit, method: 'cash', reason: '' }}
            successMessage="Refund recorded"
            onClose={close}
          >
            <MoneyField
              name="amount"
              label="Amount"
              hint="This records money that you have paid back. It sends none."
            />
            <SegmentsField
              name="method"
              label="Paid back by"
              options={getMethodOptions(['cash', 'cheque', 'online'])}
            />
            <TextField name="reason" label="Reason" />
          </EndpointSheet>
        )}
      />
    </>
  );
}
