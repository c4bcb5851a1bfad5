import type { Route } from '../../http/route';

export const messagesRoutes: Route[] = [];
