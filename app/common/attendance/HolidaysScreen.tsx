import { useState } from 'react';
import {
  createHoliday,
  deleteHoliday,
  listHolidays,
  updateHoliday,
  type Holiday,
} from '@chalkline/domain/attendance/holidays';
import { daysBetween } from '@chalkline/domain/dates';
import { getHolidayRow } from '@/components/attendance/holidayRow';
import { DeleteButton } from '@/components/form/ActionButton';
import { DateField, TextField } from '@/components/form/fields';
import { EndpointSheet } from '@/components/form/Form';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import type { Column } from '@/components/ui/Table';
import { topics } from '@/constants/topics';
import { useProfile } from '@/hooks/useProfile';
import { usePaged } from '@/hooks/useRead';

const columns: Column<Holiday>[] = [
  { title: 'Holiday', flex: 2, getValue: (holiday) => holiday.name },
  { title: 'First day', format: 'date', getValue: (holiday) => holiday.date },
  { title: 'Last day', format: 'date', getValue: (holiday) => holiday.endDate },
  { title: 'Days', format: 'number', getValue: ({ date, endDate }) => daysBetween(date, endDate) + 1 },
];

function HolidaySheet({ holiday, onClose }: { holiday?: Holiday; onClose(): void }) {
  const endDate = holiday && holiday.endDate > holiday.date ? holiday.endDate : '';
  return (
    <EndpointSheet
      title={holiday ? 'Edit holiday' : 'New holiday'}
      endpoint={holiday ? updateHoliday : createHoliday}
      initialValues={{ name: '', date: '', ...holiday, endDate }}
      successMessage="Holiday saved"
      onClose={onClose}
      extraButtons={
        holiday && (
          <DeleteButton
            recordName={holiday.name}
            endpoint={deleteHoliday}
            input={{ id: holiday.id }}
            onSuccess={onClose}
          />
        )
      }
    >
      <TextField name="name" label="Name" autoFocus={!holiday} />
      <DateField name="date" label="First day" />
      <DateField optional name="endDate" label="Last day" hint="For a holiday of several days." />
    </EndpointSheet>
  );
}

export default function HolidaysScreen() {
  const editable = useProfile().can(createHoliday);
  const [sheet, setSheet] = useState<{ holiday?: Holiday }>();
  const read = usePaged(listHolidays, {});
  const createAction = editable && { label: 'New holiday', onPress: () => setSheet({}) };
  return (
    <Screen scrollable={false} createAction={createAction}>
      <List
        read={read}
        empty={{ topic: topics.holidays, message: 'No holidays yet', action: createAction }}
        columns={columns}
        getRow={getHolidayRow}
        onItemPress={editable ? (holiday) => setSheet({ holiday }) : undefined}
      />
      {sheet && <HolidaySheet {...sheet} onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}
