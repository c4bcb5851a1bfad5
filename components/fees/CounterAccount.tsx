import type { ReactNode } from 'react';
import type { FeeAccount } from '@chalkline/domain/fees/accounts';
import { createInvoice } from '@chalkline/domain/fees/invoices';
import { useWide } from '@/contexts/appearance';
import { useNav } from '@/hooks/useNav';
import { useClock } from '@/hooks/useProfile';
import { DateField, MoneyField, TextField } from '../form/fields';
import { EndpointSheet, SheetButton } from '../form/Form';
import { describeStudent } from '../students/studentLayout';
import { PhoneRow } from '../people/PhoneNumber';
import { Button, ButtonRow } from '../ui/Button';
import { SummaryCard } from '../ui/Details';
import { Grid, Section } from '../ui/Layout';
import { Table } from '../ui/Table';
import { Text } from '../ui/Text';
import { CreditButtons } from './CreditButtons';
import { useInvoiceLayout } from './layouts';
import { PendingOrders } from './PendingOrders';
import { ReceiptsSection } from './ReceiptsSection';
import { StudentConcessions } from './StudentConcessions';
import { DuesRows } from './StudentDues';

function OneOffInvoiceSheet({ studentId, onClose }: { studentId: string; onClose(): void }) {
  const { today } = useClock();
  return (
    <EndpointSheet
      title="One-off invoice"
      submitLabel="Issue invoice"
      endpoint={createInvoice}
      initialValues={{ studentId, name: '', amount: null, dueDate: today }}
      successMessage="Invoice issued"
      onClose={onClose}
    >
      <TextField name="name" label="What it is for" />
      <MoneyField name="amount" label="Amount" />
      <DateField name="dueDate" label="Due date" />
    </EndpointSheet>
  );
}

/** `paymentPanel` goes beside the student's facts on a wide screen, and below them on a phone. */
export function CounterAccount({ account, paymentPanel }: { account: FeeAccount; paymentPanel: ReactNode }) {
  const { student, invoices, receipts, pendingOrders } = account;
  const nav = useNav();
  const wide = useWide();
  const invoiceLayout = useInvoiceLayout();
  return (
    <>
      <Grid columnCount={wide ? 2 : 1} gap={16}>
        <SummaryCard title={student.name} subtitle={describeStudent(student)}>
          <PhoneRow label="Guardian phone" value={student.guardianPhone} />
          <DuesRows account={account} />
          <ButtonRow>
            <Button
              compact
              variant="secondary"
              icon="list"
              label="Ledger"
              onPress={() => nav.go('FeeLedger', { studentId: student.id })}
            />
            <CreditButtons account={account} />
          </ButtonRow>
        </SummaryCard>
        {paymentPanel}
      </Grid>
      <PendingOrders orders={pendingOrders} />
      <Section
        title="Invoices"
        action={
          <SheetButton
            compact
            variant="text"
            icon="add"
            label="One-off invoice"
            renderSheet={(close) => <OneOffInvoiceSheet studentId={student.id} onClose={close} />}
          />
        }
      >
        {invoices.length > 0 ? (
          <Table items={invoices} {...invoiceLayout} />
        ) : (
          <Text muted>No invoices yet</Text>
        )}
      </Section>
      <ReceiptsSection receipts={receipts} />
      <StudentConcessions studentId={student.id} />
    </>
  );
}
