import { sumField } from '@chalkline/domain/collections';
import { generateInvoices, previewInvoices, type RunSummary } from '@chalkline/domain/fees/invoices';
import { counted, dotted } from '@chalkline/domain/words';
import { useMoney } from '@/hooks/useProfile';
import { useRead, type ItemOf } from '@/hooks/useRead';
import { useChange } from '@/hooks/useWrite';
import { request } from '@/services/api/client';
import { confirm, toast, toastSaveFailure } from '@/services/feedback';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Loaded } from '../ui/States';
import { Table, type Column } from '../ui/Table';

const columns: Column<ItemOf<typeof previewInvoices>>[] = [
  { title: 'Class', getValue: ({ className }) => className },
  { title: 'Fee heads', getValue: ({ headNames }) => headNames.join(', ') },
  { title: 'Invoices', format: 'number', getValue: ({ invoiceCount }) => invoiceCount },
  { title: 'Concessions', format: 'money', getValue: ({ waived }) => waived },
  { title: 'To bill', format: 'money', getValue: ({ total }) => total },
];

/** One request for each class, so that no transaction is long. Repeating it issues nothing twice. */
async function generateClasses(previews: RunSummary[]): Promise<number> {
  let invoiceCount = 0;
  for (const { className, year } of previews) {
    invoiceCount += (await request(generateInvoices, { className, year })).invoiceCount;
  }
  return invoiceCount;
}

export function GenerationPreview({ year }: { year: number }) {
  const formatAmount = useMoney();
  const runChange = useChange();
  const read = useRead(previewInvoices, { year });

  async function confirmAndGenerate(previews: RunSummary[]) {
    const confirmed = await confirm({
      title: `Issue ${counted(sumField(previews, 'invoiceCount'), 'invoice')}?`,
      message: `${counted(sumField(previews, 'studentCount'), 'student')} will be billed ${formatAmount(sumField(previews, 'total'))} in all. Families see the invoices at once.`,
      action: 'Issue invoices',
    });
    if (!confirmed) return;
    await runChange(() => generateClasses(previews)).then(
      (count) => toast(`${counted(count, 'invoice')} issued`),
      toastSaveFailure,
    );
  }

  return (
    <Loaded read={read}>
      {({ items }) =>
        items.length === 0 ? (
          <Banner
            tone="info"
            message="Nothing is waiting to be billed"
            detail="New fee heads and new students appear here."
          />
        ) : (
          <>
            <Table
              items={items}
              columns={columns}
              getRow={({ className, total, headNames, invoiceCount, studentCount, waived }) => ({
                title: dotted(className, formatAmount(total)),
                subtitle: dotted(
                  `${counted(invoiceCount, 'invoice')} for ${counted(studentCount, 'student')}`,
                  waived > 0 && `${formatAmount(waived)} in concessions`,
                  headNames.join(', '),
                ),
              })}
              renderActions={(preview) => (
                <Button
                  compact
                  variant={items.length > 1 ? 'secondary' : 'primary'}
                  label="Generate"
                  accessibilityLabel={`Generate for ${preview.className}`}
                  needsConnection
                  onPress={() => confirmAndGenerate([preview])}
                />
              )}
            />
            {items.length > 1 && (
              <Button
                label="Generate for all classes"
                needsConnection
                onPress={() => confirmAndGenerate(items)}
              />
            )}
          </>
        )
      }
    </Loaded>
  );
}
