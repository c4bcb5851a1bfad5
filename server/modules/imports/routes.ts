import type { Route } from '../../http/route';

export const importsRoutes: Route[] = [];
