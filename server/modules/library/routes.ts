import type { Route } from '../../http/route';

export const libraryRoutes: Route[] = [];
