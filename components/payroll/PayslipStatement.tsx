import type { Payslip } from '@chalkline/domain/payroll/payslips';
import { buildStatement, type StatementRow } from '@chalkline/domain/payroll/statement';
import { themedStyles } from '@/contexts/appearance';
import { useInstitution } from '@/hooks/useProfile';
import { AmountCard } from '../money/AmountCard';
import { Card } from '../ui/Card';
import { Row, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';

function AmountRow({ label, note, amount, isTotal }: StatementRow & { isTotal?: boolean }) {
  const styles = useStyles();
  return (
    <Row gap={16} align="flex-start" style={isTotal && styles.totalRow}>
      <Stack grow gap={0}>
        <Text weight={isTotal ? 'bold' : 'regular'}>{label}</Text>
        {note ? (
          <Text variant="caption" muted>
            {note}
          </Text>
        ) : null}
      </Stack>
      <Text weight={isTotal ? 'bold' : 'semibold'} style={styles.amount}>
        {amount}
      </Text>
    </Row>
  );
}

export function PayslipStatement({ payslip }: { payslip: Payslip }) {
  const { sections, net } = buildStatement(payslip, useInstitution());
  return (
    <>
      <AmountCard gradient="info" label={net.label} amount={net.amount} caption={net.note} />
      {sections.map(({ title, rows, total }) => (
        <Card key={title}>
          <Text variant="title" role="heading" aria-level={2}>
            {title}
          </Text>
          {rows.map((row, index) => (
            <AmountRow key={index} {...row} />
          ))}
          <AmountRow isTotal {...total} />
        </Card>
      ))}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  totalRow: { paddingTop: 12, borderTopWidth: 1, borderColor: colors.border },
  amount: { fontVariant: ['tabular-nums'] },
}));
