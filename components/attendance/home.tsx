import type { HomePart } from '@/components/home/part';

export const getAttendancePart: HomePart = () => ({});
