import { useState } from 'react';
import { daysBetween, formatShortDate } from '@chalkline/domain/dates';
import { listDefaulters, type Defaulter } from '@chalkline/domain/fees/reports';
import { counted, dotted } from '@chalkline/domain/words';
import { studentIdentityColumns } from '@/components/fees/layouts';
import { ReminderSheet } from '@/components/fees/ReminderSheet';
import { SheetButton } from '@/components/form/Form';
import { ClassFilter } from '@/components/form/recordFilters';
import { AmountCard } from '@/components/money/AmountCard';
import { createPhoneColumn } from '@/components/people/PhoneNumber';
import { IconButton } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import type { Column } from '@/components/ui/Table';
import { topics } from '@/constants/topics';
import { useNav } from '@/hooks/useNav';
import { useClock, useMoney } from '@/hooks/useProfile';
import { usePaged } from '@/hooks/useRead';

const columns: Column<Defaulter>[] = [
  ...studentIdentityColumns,
  createPhoneColumn({ title: 'Guardian phone', flex: 1.4, getValue: ({ guardianPhone }) => guardianPhone }),
  { title: 'Due since', format: 'date', getValue: ({ oldestDueDate }) => oldestDueDate },
  { title: 'Reminded', format: 'date', getValue: ({ remindedOn }) => remindedOn },
  { title: 'Overdue', format: 'money', flex: 1.4, getValue: ({ overdue }) => overdue },
];

export default function DefaultersScreen({ className: initialClassName = '' }: { className?: string }) {
  const nav = useNav();
  const formatAmount = useMoney();
  const { today } = useClock();
  const [className, setClassName] = useState(initialClassName);
  const [studentToRemind, setStudentToRemind] = useState<Defaulter>();
  const read = usePaged(listDefaulters, { className });
  const { studentCount = 0, overdue = 0 } = read.first ?? {};
  const remindAllLabel = `Remind ${counted(studentCount, 'family', 'families')}`;
  return (
    <Screen
      scrollable={false}
      footer={
        studentCount > 0 && (
          <SheetButton
            icon="notifications"
            label={remindAllLabel}
            renderSheet={(close) => (
              <ReminderSheet title={remindAllLabel} filter={className ? { className } : {}} onClose={close} />
            )}
          />
        )
      }
    >
      <List
        read={read}
        empty={{
          topic: topics.fees,
          message: className ? `Nobody in ${className} is overdue` : 'Nobody is overdue',
        }}
        header={
          <>
            <ClassFilter value={className} onChange={setClassName} />
            {studentCount > 0 && (
              <AmountCard
                gradient="danger"
                label="Overdue"
                amount={formatAmount(overdue)}
                caption={counted(studentCount, 'student')}
              />
            )}
          </>
        }
        columns={columns}
        getRow={(defaulter) => ({
          title: defaulter.name,
          subtitle: dotted(
            defaulter.sectionLabel ?? 'Left',
            `${counted(daysBetween(defaulter.oldestDueDate, today), 'day')} late`,
            defaulter.remindedOn && `Reminded ${formatShortDate(defaulter.remindedOn)}`,
          ),
          value: formatAmount(defaulter.overdue),
        })}
        onItemPress={({ id }) => nav.go('FeeCounter', { studentId: id })}
        actionsWidth={56}
        renderActions={(defaulter) => (
          <IconButton
            icon="notifications-outline"
            label={`Remind ${defaulter.name}`}
            onPress={() => setStudentToRemind(defaulter)}
          />
        )}
      />
      {studentToRemind && (
        <ReminderSheet
          title={`Remind ${studentToRemind.name}'s family`}
          filter={{ studentId: studentToRemind.id }}
          onClose={() => setStudentToRemind(undefined)}
        />
      )}
    </Screen>
  );
}
