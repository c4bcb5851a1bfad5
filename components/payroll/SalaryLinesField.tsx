import { StyleSheet } from 'react-native';
import { maxLineCount } from '@chalkline/domain/payroll/salaries';
import { useLargeText } from '@/contexts/appearance';
import { ArrayField } from '../form/ArrayField';
import { MoneyField, TextField } from '../form/fields';
import { Row, Stack } from '../ui/Layout';

interface SalaryLinesFieldProps {
  name: string;
  label: string;
  itemName: 'Allowance' | 'Deduction';
  hint?: string;
}

export function SalaryLinesField(props: SalaryLinesFieldProps) {
  const largeText = useLargeText();
  return (
    <ArrayField
      {...props}
      maxItemCount={maxLineCount}
      createItem={() => ({ name: '', amount: null })}
      renderItem={(itemPath, index) => (
        <Row wrap align="flex-start" style={styles.line}>
          <Stack style={[styles.name, largeText && styles.fullWidth]}>
            <TextField
              hideLabel
              name={`${itemPath}.name`}
              label={`${props.itemName} ${index + 1} name`}
              placeholder="Name"
            />
          </Stack>
          <Stack style={styles.amount}>
            <MoneyField
              hideLabel
              name={`${itemPath}.amount`}
              label={`${props.itemName} ${index + 1} amount`}
              placeholder="Amount"
            />
          </Stack>
        </Row>
      )}
    />
  );
}

const styles = StyleSheet.create({
  line: { rowGap: 4 },
  name: { flexGrow: 3, flexBasis: 140 },
  fullWidth: { flexBasis: '100%' },
  amount: { flexGrow: 1, flexBasis: 124 },
});
