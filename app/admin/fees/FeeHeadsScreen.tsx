import { useState } from 'react';
import { formatDate } from '@chalkline/domain/dates';
import { listFeeHeads, type FeeHead } from '@chalkline/domain/fees/heads';
import { dotted } from '@chalkline/domain/words';
import { describeLiableStudents } from '@/components/fees/describeFeeHead';
import { NewFeeHeadSheet } from '@/components/fees/FeeHeadSheet';
import { feeTopics } from '@/components/fees/labels';
import { ClassFilter } from '@/components/form/recordFilters';
import { Button } from '@/components/ui/Button';
import { Stepper } from '@/components/ui/Choices';
import { Grid } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import type { Column } from '@/components/ui/Table';
import { useNav } from '@/hooks/useNav';
import { useInstitution, useMoney } from '@/hooks/useProfile';
import { useAll } from '@/hooks/useRead';

const columns: Column<FeeHead>[] = [
  { title: 'Fee head', flex: 2, getValue: ({ name }) => name },
  { title: 'Class', getValue: ({ className }) => className },
  { title: 'Billed to', flex: 1.4, getValue: describeLiableStudents },
  { title: 'First due', format: 'date', getValue: ({ dueDate }) => dueDate },
  {
    title: 'Instalments',
    format: 'number',
    flex: 0.7,
    getValue: ({ laterDueDates }) => laterDueDates.length + 1,
  },
  { title: 'Amount', format: 'money', flex: 1.2, getValue: ({ amount }) => amount },
];

// The server orders class names as text, which puts Class 10 before Class 2.
const collator = new Intl.Collator('en', { numeric: true });
const compareClassNames = (left: FeeHead, right: FeeHead) =>
  collator.compare(left.className, right.className);

const describeSchedule = ({ dueDate, laterDueDates }: FeeHead) =>
  laterDueDates.length > 0 ? `${laterDueDates.length + 1} instalments` : `Due ${formatDate(dueDate)}`;

export default function FeeHeadsScreen() {
  const nav = useNav();
  const formatAmount = useMoney();
  const { currentYear } = useInstitution();
  const [year, setYear] = useState(currentYear);
  const [className, setClassName] = useState('');
  const [creating, setCreating] = useState(false);
  const read = useAll(listFeeHeads, { year, className });
  const heads = read.data?.slice().sort(compareClassNames);
  const createAction = { label: 'New fee head', onPress: () => setCreating(true) };
  return (
    <Screen
      scrollable={false}
      createAction={createAction}
      footer={
        !!read.data?.length && (
          <Button
            label="Generate invoices"
            onPress={() => nav.go('GenerateInvoices', { year: String(year) })}
          />
        )
      }
    >
      <List
        read={{ ...read, data: heads }}
        empty={{
          topic: feeTopics.heads,
          message: `No fee heads for ${className || year} yet`,
          action: createAction,
        }}
        header={
          <Grid columnCount={2}>
            <Stepper label={String(year)} unit="year" onStep={(delta) => setYear(year + delta)} />
            <ClassFilter value={className} onChange={setClassName} />
          </Grid>
        }
        columns={columns}
        getRow={(head) => ({
          title: dotted(head.className, head.name),
          subtitle: dotted(describeSchedule(head), describeLiableStudents(head)),
          value: formatAmount(head.amount),
        })}
        onItemPress={({ id }) => nav.go('FeeHead', { id })}
      />
      {creating && <NewFeeHeadSheet year={year} className={className} onClose={() => setCreating(false)} />}
    </Screen>
  );
}
