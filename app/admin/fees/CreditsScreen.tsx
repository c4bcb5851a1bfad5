import { listCreditHolders, type CreditHolder } from '@chalkline/domain/fees/reports';
import { feeTopics } from '@/components/fees/labels';
import { studentIdentityColumns } from '@/components/fees/layouts';
import { describeStudent } from '@/components/students/studentLayout';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import type { Column } from '@/components/ui/Table';
import { useNav } from '@/hooks/useNav';
import { useMoney } from '@/hooks/useProfile';
import { usePaged } from '@/hooks/useRead';

const columns: Column<CreditHolder>[] = [
  ...studentIdentityColumns,
  { title: 'Credit', format: 'money', getValue: ({ credit }) => credit },
];

export default function CreditsScreen() {
  const nav = useNav();
  const formatAmount = useMoney();
  const read = usePaged(listCreditHolders, {});
  return (
    <Screen scrollable={false}>
      <List
        read={read}
        empty={{ topic: feeTopics.credit, message: 'No student has credit' }}
        columns={columns}
        getRow={(holder) => ({
          title: holder.name,
          avatarName: holder.name,
          subtitle: describeStudent(holder),
          value: formatAmount(holder.credit),
        })}
        onItemPress={({ id }) => nav.go('FeeCounter', { studentId: id })}
      />
    </Screen>
  );
}
