import { useState } from 'react';
import { countLeaveDays } from '@chalkline/domain/payroll/calculation';
import { formatDateRange, formatDayCount } from '@chalkline/domain/payroll/formatting';
import {
  approveLeaveRequest,
  leaveStatus,
  listLeaveRequests,
  type LeaveDetails,
  type LeaveRequest,
} from '@chalkline/domain/payroll/leave';
import { dotted } from '@chalkline/domain/words';
import { formatPayType, leaveBadges } from '@/components/leave/leaveBadges';
import { LeaveSheet } from '@/components/leave/LeaveSheet';
import { Chips, Segments } from '@/components/ui/Choices';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { createStatusColumn } from '@/components/ui/statusColumn';
import type { Column, ItemLayout } from '@/components/ui/Table';
import { topics } from '@/constants/topics';
import { useNav } from '@/hooks/useNav';
import { useProfile } from '@/hooks/useProfile';
import { usePaged } from '@/hooks/useRead';

const scopeOptions = [
  { value: true, label: 'All staff' },
  { value: false, label: 'My leave' },
];
const statusOptions = [
  { value: undefined, label: 'All' },
  ...leaveStatus.options.map((value) => ({ value, label: leaveBadges[value].label })),
];

const columns: Column<LeaveRequest>[] = [
  { title: 'First day', format: 'date', getValue: (leave) => leave.startDate },
  { title: 'Last day', format: 'date', getValue: (leave) => leave.endDate },
  { title: 'Days', format: 'number', flex: 0.4, getValue: (leave) => countLeaveDays(leave) },
  { title: 'Reason', flex: 2.2, getValue: (leave) => leave.reason },
  { title: 'Pay', flex: 0.6, getValue: formatPayType },
  createStatusColumn(({ status }) => leaveBadges[status]),
];

const describeDuration = (leave: LeaveRequest) =>
  dotted(formatDayCount(countLeaveDays(leave)), formatPayType(leave));

const ownLayout: ItemLayout<LeaveRequest> = {
  columns,
  getRow: (leave) => ({
    title: formatDateRange(leave),
    subtitle: `${describeDuration(leave)}\n${leave.reason}`,
    badge: leaveBadges[leave.status],
  }),
};

const staffLayout: ItemLayout<LeaveRequest> = {
  columns: [{ title: 'Name', flex: 1.4, getValue: (leave) => leave.name }, ...columns],
  getRow: (leave) => ({
    title: leave.name,
    avatarName: leave.name,
    subtitle: `${formatDateRange(leave)}\n${describeDuration(leave)}`,
    badge: leaveBadges[leave.status],
  }),
};

export default function LeaveScreen(params: { status?: string }) {
  const nav = useNav();
  const { user, can } = useProfile();
  const isDecider = can(approveLeaveRequest);
  const [showsAllStaff, setShowsAllStaff] = useState(isDecider);
  const [status, setStatus] = useState(leaveStatus.safeParse(params.status).data);
  const [sheetOpen, setSheetOpen] = useState(false);
  const read = usePaged(listLeaveRequests, { status, userId: showsAllStaff ? undefined : user.id });
  const createAction = {
    label: showsAllStaff ? 'Record leave' : 'Ask for leave',
    onPress: () => setSheetOpen(true),
  };

  function openForDecision({ id, canDecide }: LeaveDetails) {
    if (canDecide) nav.go('LeaveRequest', { id });
  }

  return (
    <Screen scrollable={false} createAction={createAction}>
      <List
        {...(showsAllStaff ? staffLayout : ownLayout)}
        read={read}
        empty={{
          topic: topics.leave,
          message: status ? `No ${status} leave` : 'No leave requests yet',
          action: createAction,
        }}
        header={
          <>
            {isDecider && (
              <Segments
                label="Whose leave"
                options={scopeOptions}
                value={showsAllStaff}
                onChange={setShowsAllStaff}
              />
            )}
            <Chips label="Status" options={statusOptions} value={status} onChange={setStatus} />
          </>
        }
        onItemPress={({ id }) => nav.go('LeaveRequest', { id })}
      />
      {sheetOpen && (
        <LeaveSheet
          title={createAction.label}
          forColleague={showsAllStaff}
          onSaved={openForDecision}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
