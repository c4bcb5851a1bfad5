import { getClearance } from '@chalkline/domain/leaving';
import { useMoney } from '@/hooks/useProfile';
import { useRead } from '@/hooks/useRead';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/Details';
import { Loaded } from '../ui/States';
import { Text } from '../ui/Text';

export function ClearanceSummary({ studentId }: { studentId: string }) {
  const formatAmount = useMoney();
  const read = useRead(getClearance, { id: studentId });
  const formatUnlessZero = (amount?: number) => (amount ? formatAmount(amount) : null);
  return (
    <Loaded read={read}>
      {({ owesFees, owesLibrary, fees, library }) => (
        <>
          {owesFees || owesLibrary ? (
            <Card>
              <Text weight="bold" tone="danger">
                Still owed
              </Text>
              {owesFees && (
                <DetailRow
                  label="Fees"
                  value={fees ? formatAmount(fees.outstanding) : 'Ask the fee office'}
                />
              )}
              {owesLibrary && !library && <DetailRow label="Library" value="Ask the librarian" />}
              <DetailRow label="Books on loan" value={library?.loanCount || null} />
              <DetailRow label="Library fines" value={formatUnlessZero(library?.fineTotal)} />
            </Card>
          ) : (
            <Banner tone="success" message="No fees, books or fines are owed" />
          )}
          <DetailRow label="Credit to refund" tone="success" value={formatUnlessZero(fees?.credit)} />
        </>
      )}
    </Loaded>
  );
}
