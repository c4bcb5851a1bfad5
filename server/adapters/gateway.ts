import type { Settings } from '../settings';

export type PaymentGateway = object;

export const httpGateway = (_: Settings): PaymentGateway | undefined => undefined;
