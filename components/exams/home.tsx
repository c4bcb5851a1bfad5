import type { HomePart } from '@/components/home/part';

export const getExamsPart: HomePart = () => ({});
