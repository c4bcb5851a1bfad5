import { formatDate, formatDay } from '@chalkline/domain/dates';
import { countLeaveDays } from '@chalkline/domain/payroll/calculation';
import { formatDateRange, formatDayCount } from '@chalkline/domain/payroll/formatting';
import { cancelLeaveRequest, getLeaveRequest, type LeaveDetails } from '@chalkline/domain/payroll/leave';
import { counted, dotted } from '@chalkline/domain/words';
import { ActionButton } from '@/components/form/ActionButton';
import { SheetButton } from '@/components/form/Form';
import { DecisionButtons } from '@/components/leave/DecisionButtons';
import { formatPayType, leaveBadges } from '@/components/leave/leaveBadges';
import { LeaveSheet } from '@/components/leave/LeaveSheet';
import { Banner } from '@/components/ui/Banner';
import { ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow, SummaryCard } from '@/components/ui/Details';
import { Stack } from '@/components/ui/Layout';
import { LoadedScreen, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useRead } from '@/hooks/useRead';

function LeaveSummary({ leave }: { leave: LeaveDetails }) {
  const { startDate, endDate, status, note } = leave;
  const isRange = startDate !== endDate;
  return (
    <SummaryCard title={leave.name} subtitle={leave.designation} badge={leaveBadges[status]}>
      <DetailRow
        label={isRange ? 'First day' : 'Date'}
        value={`${formatDay(startDate)} ${startDate.slice(0, 4)}`}
      />
      {isRange && <DetailRow label="Last day" value={`${formatDay(endDate)} ${endDate.slice(0, 4)}`} />}
      <DetailRow label="Length" value={dotted(formatDayCount(countLeaveDays(leave)), formatPayType(leave))} />
      <DetailRow label="Asked on" value={formatDate(leave.requestedOn)} />
      <DetailRow label={`${leaveBadges[status].label} by`} value={leave.deciderName} />
      <Stack gap={4}>
        <Text muted>Reason</Text>
        <Text selectable weight="semibold">
          {leave.reason}
        </Text>
      </Stack>
      {note ? <Banner tone="neutral" icon="document-text" message="Note" detail={note} /> : null}
      {leave.canCancel && <EditActions leave={leave} />}
    </SummaryCard>
  );
}

function YearTotals({ leave: { startDate, yearTotals } }: { leave: LeaveDetails }) {
  return (
    <Card>
      <Text weight="bold">Leave approved in {startDate.slice(0, 4)}</Text>
      <DetailRow label="Paid" value={counted(yearTotals.paidDays, 'day')} />
      <DetailRow label="Unpaid" value={counted(yearTotals.unpaidDays, 'day')} />
    </Card>
  );
}

function EditActions({ leave }: { leave: LeaveDetails }) {
  return (
    <ButtonRow>
      {leave.status === 'pending' && (
        <SheetButton
          compact
          variant="secondary"
          icon="create-outline"
          label="Edit"
          renderSheet={(close) => <LeaveSheet title="Edit leave request" leave={leave} onClose={close} />}
        />
      )}
      <ActionButton
        compact
        variant="danger"
        label="Withdraw"
        endpoint={cancelLeaveRequest}
        input={{ id: leave.id }}
        confirmation={{
          title: 'Withdraw this leave?',
          message: `${formatDateRange(leave)} will be marked as cancelled, and will not count as leave.`,
          action: 'Withdraw',
          destructive: true,
        }}
        successMessage="Leave cancelled"
      />
    </ButtonRow>
  );
}

export default function LeaveRequestScreen({ id }: { id: string }) {
  const read = useRead(getLeaveRequest, { id });
  return (
    <LoadedScreen read={read}>
      {(leave) => (
        <Screen narrow footer={leave.canDecide && <DecisionButtons leave={leave} />}>
          <LeaveSummary leave={leave} />
          <YearTotals leave={leave} />
        </Screen>
      )}
    </LoadedScreen>
  );
}
