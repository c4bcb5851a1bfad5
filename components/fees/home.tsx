import type { Home } from '@chalkline/domain/home';
import { formatMoney } from '@chalkline/domain/money';
import { counted } from '@chalkline/domain/words';
import type { HomePart } from '@/components/home/part';
import { topics } from '@/constants/topics';
import type { Nav } from '@/hooks/useNav';
import type { Stat } from '../ui/StatGrid';
import { feeTopics } from './labels';

function getTrustStats(currencyTotals: NonNullable<Home['fees']>['trust'], nav: Nav): Stat[] {
  if (!currencyTotals?.length) return [];
  // Currencies are never added, so each gets its own line.
  const formatTotals = (field: 'collected' | 'outstanding') =>
    currencyTotals.map((totals) => formatMoney(totals[field], totals)).join('\n');
  const onPress = () => nav.go('TrustFees');
  return [
    { label: 'Fees collected', value: formatTotals('collected'), topic: topics.fees, onPress },
    { label: 'Fees outstanding', value: formatTotals('outstanding'), topic: feeTopics.dues, onPress },
  ];
}

export const getFeesPart: HomePart = ({ home: { fees = {} }, profile: { institution }, nav }) => {
  const { family, office, trust } = fees;
  if (!institution) return { stats: getTrustStats(trust, nav) };
  return {
    stats: [
      family && {
        label: 'Fee due',
        value: formatMoney(family.outstanding, institution),
        topic: family.overdue > 0 ? { ...topics.fees, tone: 'danger' } : topics.fees,
        onPress: () => nav.go('Fees'),
      },
      office && {
        label: 'Collected today',
        value: formatMoney(office.collectedToday, institution),
        topic: topics.counter,
        onPress: () => nav.go('Takings'),
      },
      office && {
        label: 'Fees outstanding',
        value: formatMoney(office.outstanding, institution),
        topic: feeTopics.dues,
        onPress: () => nav.go('FeeReports'),
      },
    ],
    tasks: [
      office &&
        office.mismatchCount > 0 && {
          title: `${counted(office.mismatchCount, 'online payment')} to review`,
          topic: feeTopics.overdue,
          onPress: () => nav.go('OnlinePayments', { view: 'mismatched' }),
        },
    ],
  };
};
