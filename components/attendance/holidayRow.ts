import type { Holiday } from '@chalkline/domain/attendance/holidays';
import { formatDate, formatShortDate } from '@chalkline/domain/dates';
import { topics } from '@/constants/topics';
import type { ListRowProps } from '../ui/ListRow';

export const getHolidayRow = ({ name, date, endDate }: Holiday): ListRowProps => ({
  topic: topics.holidays,
  title: name,
  subtitle: date === endDate ? formatDate(date) : `${formatShortDate(date)} – ${formatDate(endDate)}`,
});
