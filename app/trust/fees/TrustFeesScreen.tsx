import { listInstitutionFees, type InstitutionFees } from '@chalkline/domain/fees/reports';
import { getSettledPercent } from '@chalkline/domain/fees/rules';
import { feeTotalColumns } from '@/components/exports/reportColumns';
import { TotalsStatement } from '@/components/fees/TotalsStatement';
import { createCurrencyColumn } from '@/components/money/currencyColumn';
import { SummaryCard } from '@/components/ui/Details';
import { CardList, List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import type { Column } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import { topics } from '@/constants/topics';
import { useWide } from '@/contexts/appearance';
import { usePaged } from '@/hooks/useRead';

const columns: Column<InstitutionFees>[] = [
  { title: 'Institution', flex: 1.8, getValue: ({ name }) => name },
  createCurrencyColumn('Billed', ({ billed }) => billed),
  createCurrencyColumn('Waived', ({ waived }) => waived),
  createCurrencyColumn('Collected', ({ collected }) => collected),
  createCurrencyColumn('Outstanding', ({ outstanding }) => outstanding),
  { title: 'Paid', format: 'percent', flex: 0.5, getValue: getSettledPercent },
];

const renderCard = (institution: InstitutionFees) => (
  <SummaryCard title={institution.name} subtitle="Since the first invoice" topic={topics.institutions}>
    <TotalsStatement totals={institution} locale={institution} />
  </SummaryCard>
);

export default function TrustFeesScreen() {
  const wide = useWide();
  const read = usePaged(listInstitutionFees, {});
  const listProps = {
    read,
    empty: { topic: topics.institutions, message: 'No institutions yet' },
    exportColumns: feeTotalColumns,
  };
  return (
    <Screen scrollable={false}>
      {wide ? (
        <List
          {...listProps}
          header={!!read.data?.length && <Text muted>Totals since the first invoice</Text>}
          columns={columns}
          getRow={({ name }) => ({ title: name })}
        />
      ) : (
        <CardList {...listProps} renderCard={renderCard} />
      )}
    </Screen>
  );
}
