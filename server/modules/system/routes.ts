import { endpoint } from '@chalkline/domain/endpoint';
import { done } from '@chalkline/domain/fields';
import { ok, route } from '../../http/route';

const open = { method: 'GET', access: 'public' } as const;

export const systemRoutes = [
  route(endpoint({ ...open, path: '/health', summary: 'Whether the server is up', reply: done }), () => ok),
  route(
    endpoint({ ...open, path: '/openapi.json', summary: 'This document' }),
    (_core, _input, { request }) => request.server.swagger(),
  ),
];
