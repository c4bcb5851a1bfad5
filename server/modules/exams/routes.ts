import type { Route } from '../../http/route';

export const examsRoutes: Route[] = [];
