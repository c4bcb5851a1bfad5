import { StyleSheet } from 'react-native';
import type { FeeTotals } from '@chalkline/domain/fees/accounts';
import { useMoney } from '@/hooks/useProfile';
import { Row, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';

export function AccountTotals({ billed, collected, refunded, waived }: FeeTotals) {
  const formatAmount = useMoney();
  const amountsByLabel = { Billed: billed, Paid: collected - refunded, Waived: waived };
  return (
    <Row wrap>
      {Object.entries(amountsByLabel).map(([label, amount]) => (
        <Stack key={label} accessible gap={2} align="center" style={styles.total}>
          <Text variant="large" weight="bold">
            {formatAmount(amount)}
          </Text>
          <Text variant="caption" muted>
            {label}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  total: { flexGrow: 1 },
});
