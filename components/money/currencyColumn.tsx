import { StyleSheet } from 'react-native';
import { formatMoney, toUnits, type MoneyLocale } from '@chalkline/domain/money';
import type { Column } from '../ui/Table';
import { Text } from '../ui/Text';

/** For rows that each have their own currency. The `money` format uses the institution's. */
export function createCurrencyColumn<Item extends MoneyLocale>(
  title: string,
  getAmount: (item: Item) => number | null,
): Column<Item> {
  return {
    title,
    format: 'number',
    flex: 1.2,
    getValue(item) {
      const amount = getAmount(item);
      return amount === null ? null : toUnits(amount, item.currency);
    },
    renderCell(item) {
      const amount = getAmount(item);
      return amount === null ? undefined : <Text style={styles.amount}>{formatMoney(amount, item)}</Text>;
    },
  };
}

const styles = StyleSheet.create({
  amount: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
