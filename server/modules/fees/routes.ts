import type { Route } from '../../http/route';

export const feesRoutes: Route[] = [];
