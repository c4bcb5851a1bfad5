import { listInstitutionFees } from '@chalkline/domain/fees/reports';
import { feeTotalColumns } from '@/components/exports/reportColumns';
import { TotalsStatement } from '@/components/fees/TotalsStatement';
import { SummaryCard } from '@/components/ui/Details';
import { CardList } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { topics } from '@/constants/topics';
import { usePaged } from '@/hooks/useRead';

export default function TrustFeesScreen() {
  const read = usePaged(listInstitutionFees, {});
  return (
    <Screen narrow scrollable={false}>
      <CardList
        read={read}
        empty={{ topic: topics.institutions, message: 'No institutions yet' }}
        exportColumns={feeTotalColumns}
        renderCard={(institution) => (
          <SummaryCard
            title={institution.name}
            subtitle="Since the first invoice"
            topic={topics.institutions}
          >
            <TotalsStatement totals={institution} locale={institution} />
          </SummaryCard>
        )}
      />
    </Screen>
  );
}
