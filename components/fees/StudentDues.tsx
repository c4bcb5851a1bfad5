import { getFeeAccount, type FeeAccount } from '@chalkline/domain/fees/accounts';
import { useNav } from '@/hooks/useNav';
import { useMoney, useProfile } from '@/hooks/useProfile';
import { useRead } from '@/hooks/useRead';
import { Button, ButtonRow } from '../ui/Button';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/Details';
import { Section } from '../ui/Layout';
import { Loaded } from '../ui/States';

export function DuesRows({ account: { outstanding, overdue, credit } }: { account: FeeAccount }) {
  const formatAmount = useMoney();
  return (
    <>
      {credit > 0 && <DetailRow label="Credit" tone="success" value={formatAmount(credit)} />}
      {overdue > 0 && <DetailRow label="Overdue" tone="danger" value={formatAmount(overdue)} />}
      <DetailRow emphasized label="Total due" value={formatAmount(outstanding)} />
    </>
  );
}

/** A student's dues, for staff pages. Renders nothing for staff without the fees duty. */
export function StudentDues({ studentId }: { studentId: string }) {
  const nav = useNav();
  const allowed = useProfile().can(getFeeAccount);
  const read = useRead(getFeeAccount, allowed && { id: studentId });
  if (!allowed) return null;
  return (
    <Section title="Fees">
      <Loaded read={read}>
        {(account) => (
          <Card>
            <DuesRows account={account} />
            <ButtonRow>
              <Button
                variant="secondary"
                label="Fee counter"
                onPress={() => nav.go('FeeCounter', { studentId })}
              />
              <Button variant="secondary" label="Ledger" onPress={() => nav.go('FeeLedger', { studentId })} />
            </ButtonRow>
          </Card>
        )}
      </Loaded>
    </Section>
  );
}
