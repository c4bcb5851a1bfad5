import type { Loan } from '@chalkline/domain/library/loans';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Section } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import type { ScanLogEntry } from './useScanLog';

const iconsByTone = { success: 'checkmark', warning: 'warning', danger: 'close' } as const;

export function LatestScan({ entry: { tone, message, detail, action } }: { entry: ScanLogEntry }) {
  return (
    <>
      <Banner tone={tone} message={message} detail={detail} />
      {action && <Button variant="secondary" {...action} />}
    </>
  );
}

export function EarlierScans({
  entries,
  onLoanPress,
}: {
  entries: ScanLogEntry[];
  onLoanPress?(loan: Loan): void;
}) {
  if (entries.length === 0) return null;
  return (
    <Section title="Earlier scans">
      <RowGroup>
        {entries.map(({ id, tone, message, detail, loan }) => (
          <ListRow
            key={id}
            title={message}
            subtitle={detail}
            topic={{ tone, icon: iconsByTone[tone] }}
            onPress={loan && onLoanPress && (() => onLoanPress(loan))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
