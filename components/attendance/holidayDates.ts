import type { Holiday } from '@chalkline/domain/attendance/holidays';
import { formatDate, formatShortDate } from '@chalkline/domain/dates';

export const formatHolidayDates = ({ date, endDate }: Holiday) =>
  date === endDate ? formatDate(date) : `${formatShortDate(date)} – ${formatDate(endDate)}`;
