import { useState } from 'react';
import { formatDate } from '@chalkline/domain/dates';
import { listInvoiceRuns, voidInvoiceRun, type InvoiceRun } from '@chalkline/domain/fees/invoices';
import { counted, dotted } from '@chalkline/domain/words';
import { GenerationPreview } from '@/components/fees/GenerationPreview';
import { feeTopics, voidedBadge } from '@/components/fees/labels';
import { ReasonButton } from '@/components/form/ReasonButton';
import { Badge } from '@/components/ui/Badge';
import { Stepper } from '@/components/ui/Choices';
import { Section } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import type { Column } from '@/components/ui/Table';
import { useNav } from '@/hooks/useNav';
import { useInstitution, useMoney } from '@/hooks/useProfile';
import { usePaged } from '@/hooks/useRead';
import { toast } from '@/services/feedback';

const columns: Column<InvoiceRun>[] = [
  { title: 'Class', getValue: ({ className }) => className },
  { title: 'Generated', format: 'date', getValue: ({ date }) => date },
  { title: 'Invoices', format: 'number', getValue: ({ invoiceCount }) => invoiceCount },
  { title: 'Concessions', format: 'money', getValue: ({ waived }) => waived },
  { title: 'Billed', format: 'money', getValue: ({ total }) => total },
];

function RunAction({ run: { id, className, date, invoiceCount, voided } }: { run: InvoiceRun }) {
  if (voided) return <Badge {...voidedBadge} />;
  return (
    <ReasonButton
      compact
      label="Void"
      accessibilityLabel={`Void the ${className} run of ${formatDate(date)}`}
      title={`Void ${counted(invoiceCount, 'invoice')} of ${className}`}
      warning="Their fee heads can then be billed again. Invoices with a payment are kept. This cannot be undone."
      endpoint={voidInvoiceRun}
      input={{ id }}
      onSuccess={({ voidedCount, keptCount }) =>
        toast(
          dotted(
            `${counted(voidedCount, 'invoice')} voided`,
            keptCount > 0 && `${keptCount} with payments kept`,
          ),
        )
      }
    />
  );
}

export default function GenerateInvoicesScreen({ year: initialYear }: { year?: string }) {
  const nav = useNav();
  const formatAmount = useMoney();
  const { currentYear } = useInstitution();
  const [year, setYear] = useState(Number(initialYear) || currentYear);
  const read = usePaged(listInvoiceRuns, { year });
  return (
    <Screen scrollable={false}>
      <List
        read={read}
        empty={{
          topic: feeTopics.generation,
          message: `No invoices generated for ${year} yet`,
          action: { label: 'Fee heads', icon: feeTopics.heads.icon, onPress: () => nav.go('FeeHeads') },
        }}
        header={
          <>
            <Stepper label={String(year)} unit="year" onStep={(delta) => setYear(year + delta)} />
            <Section title="Not yet billed">
              <GenerationPreview year={year} />
            </Section>
            <Section title="Earlier runs" />
          </>
        }
        columns={columns}
        getRow={({ className, total, date, invoiceCount }) => ({
          title: dotted(className, formatAmount(total)),
          subtitle: dotted(formatDate(date), counted(invoiceCount, 'invoice')),
        })}
        onItemPress={({ id, voided }) =>
          nav.go('Invoices', voided ? { runId: id, view: 'voided' } : { runId: id })
        }
        renderActions={(run) => <RunAction key={run.id} run={run} />}
      />
    </Screen>
  );
}
