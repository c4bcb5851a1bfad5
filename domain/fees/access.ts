import { families } from '../access';

export const feeOffice = ['admin:fees'] as const;
export const feeViewers = [...families, ...feeOffice] as const;
