import { addMonths, formatMonth } from '@chalkline/domain/dates';
import { Stepper } from './Choices';

export function MonthStepper({ month, onChange }: { month: string; onChange(month: string): void }) {
  return (
    <Stepper label={formatMonth(month)} unit="month" onStep={(delta) => onChange(addMonths(month, delta))} />
  );
}
