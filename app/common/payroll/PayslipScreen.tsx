import { useEffect } from 'react';
import { addMonths, formatDate, formatMonth, monthName } from '@chalkline/domain/dates';
import { getPayslip, markPayslipSeen, type Payslip } from '@chalkline/domain/payroll/payslips';
import { counted, dotted } from '@chalkline/domain/words';
import { SheetButton } from '@/components/form/Form';
import { AdjustPayslipSheet } from '@/components/payroll/AdjustPayslipSheet';
import { PayslipStatement } from '@/components/payroll/PayslipStatement';
import { printPayslip } from '@/components/payroll/printPayslip';
import { runBadges } from '@/components/payroll/runBadges';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DetailRow, SummaryCard } from '@/components/ui/Details';
import { LoadedScreen, Screen } from '@/components/ui/Screen';
import { useNav } from '@/hooks/useNav';
import { useInstitution, useMoney } from '@/hooks/useProfile';
import { useRead } from '@/hooks/useRead';
import { request } from '@/services/api/client';
import { reloadReads } from '@/services/api/queries';

function PayslipActions({ payslip }: { payslip: Payslip }) {
  const nav = useNav();
  const institution = useInstitution();
  if (payslip.status !== 'draft')
    return (
      <Button icon="download" label="Download payslip" onPress={() => printPayslip(institution, payslip)} />
    );
  // Replaces this screen, because a new leaving date can remove the payslip.
  const openSalary = () => nav.replace('Salary', { userId: payslip.userId });
  return (
    <>
      <Button variant="secondary" label="Edit salary" onPress={openSalary} />
      <SheetButton
        label="Adjust"
        renderSheet={(close) => <AdjustPayslipSheet payslip={payslip} onClose={close} />}
      />
    </>
  );
}

/** What the office needs for checking a draft. None of it appears on the issued payslip. */
function DraftDetails({ payslip }: { payslip: Payslip }) {
  const formatAmount = useMoney();
  const { month, previousNet, typedLeaveDays, approvedLeaveDays } = payslip;
  return (
    <>
      {previousNet !== null && (
        <DetailRow
          label={`Net pay in ${monthName(addMonths(month, -1))}`}
          value={formatAmount(previousNet)}
        />
      )}
      {typedLeaveDays !== null && typedLeaveDays !== approvedLeaveDays && (
        <Banner
          tone="info"
          message={`${counted(typedLeaveDays, 'unpaid day')} typed by the office`}
          detail={`Approved unpaid leave comes to ${counted(approvedLeaveDays, 'day')}.`}
        />
      )}
    </>
  );
}

export default function PayslipScreen({ id }: { id: string }) {
  const read = useRead(getPayslip, { id });
  const isNew = read.data?.isNew;

  useEffect(() => {
    // After a failure the payslip stays on Home, and the next visit retries.
    if (isNew) request(markPayslipSeen, { id }).then(reloadReads, () => undefined);
  }, [id, isNew]);

  return (
    <LoadedScreen read={read}>
      {(payslip) => (
        <Screen narrow title={formatMonth(payslip.month)} footer={<PayslipActions payslip={payslip} />}>
          <SummaryCard
            title={payslip.name}
            subtitle={dotted(payslip.designation, payslip.staffNo)}
            badge={runBadges[payslip.status]}
          >
            <DetailRow label="Paid on" value={payslip.paidOn && formatDate(payslip.paidOn)} />
            {payslip.status === 'draft' && <DraftDetails payslip={payslip} />}
          </SummaryCard>
          <PayslipStatement payslip={payslip} />
        </Screen>
      )}
    </LoadedScreen>
  );
}
