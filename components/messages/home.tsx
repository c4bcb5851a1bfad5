import type { HomePart } from '@/components/home/part';

export const getMessagesPart: HomePart = () => ({});
