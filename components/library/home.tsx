import { counted } from '@chalkline/domain/words';
import type { HomePart } from '@/components/home/part';
import { topics } from '@/constants/topics';

export const getLibraryPart: HomePart = ({ home: { library }, nav }) => {
  if (!library) return {};
  const { readyHoldCount, overdueCount, institutionOverdueCount = 0 } = library;
  const accountLink = { topic: topics.library, onPress: () => nav.go('Library', { view: 'loans' }) };
  return {
    tasks: [
      readyHoldCount > 0 && {
        ...accountLink,
        title: `${counted(readyHoldCount, 'library book')} ready to collect`,
      },
      overdueCount > 0 && {
        ...accountLink,
        title: `${counted(overdueCount, 'overdue library book')} to return`,
      },
      institutionOverdueCount > 0 && {
        title: `${counted(institutionOverdueCount, 'library loan')} overdue`,
        topic: topics.library,
        onPress: () => nav.go('Circulation', { view: 'overdue' }),
      },
    ],
  };
};
