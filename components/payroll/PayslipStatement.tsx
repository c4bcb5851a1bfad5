import type { Payslip } from '@chalkline/domain/payroll/payslips';
import { buildStatement, type StatementRow } from '@chalkline/domain/payroll/statement';
import { onGradient } from '@/constants/theme';
import { themedStyles } from '@/contexts/appearance';
import { useInstitution } from '@/hooks/useProfile';
import { Card, GradientCard } from '../ui/Card';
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
      <GradientCard gradient="info">
        <Stack accessible role="group" aria-label={`${net.label}: ${net.amount}`} gap={2}>
          <Text color={onGradient}>{net.label}</Text>
          <Text variant="figure" color={onGradient}>
            {net.amount}
          </Text>
          <Text color={onGradient}>{net.note}</Text>
        </Stack>
      </GradientCard>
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
