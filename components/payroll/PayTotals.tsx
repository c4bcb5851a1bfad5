import { formatMoney, type MoneyLocale } from '@chalkline/domain/money';
import { counted } from '@chalkline/domain/words';
import { topics, type Topic } from '@/constants/topics';
import { StatGrid } from '../ui/StatGrid';

interface PayTotalsProps {
  totals: { gross: number; net: number; staffCount: number };
  locale: MoneyLocale;
}

const netPayTopic: Topic = { icon: 'people', tone: 'primary' };

export function PayTotals({ totals: { gross, net, staffCount }, locale }: PayTotalsProps) {
  const netLabel = `Net pay, ${counted(staffCount, 'person', 'people')}`;
  return (
    <StatGrid
      gradient
      stats={[
        { label: 'Gross pay', value: formatMoney(gross, locale), topic: topics.payroll },
        { label: netLabel, value: formatMoney(net, locale), topic: netPayTopic },
      ]}
    />
  );
}
