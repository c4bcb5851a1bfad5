import type { Endpoint } from '@chalkline/domain/endpoint';
import { routes } from '@chalkline/server/modules/index';
import { z } from 'zod';
import type { RequestOptions, UserClient } from '../../../dev/apiClient';

/** The server's endpoints, keyed as in "GET /books/:id". */
export const endpointsByRoute = new Map(
  routes.map(({ endpoint }) => [`${endpoint.method} ${endpoint.path}`, endpoint]),
);

export function getEndpoint(route: string): Endpoint {
  const endpoint = endpointsByRoute.get(route);
  if (!endpoint) throw new Error(`The server has no route ${route}`);
  return endpoint;
}

export const listPathParams = (route: string): string[] => route.match(/(?<=:)\w+/g) ?? [];

/** The JSON Schema of the route's body or query. */
export const getInputSchema = (route: string) =>
  z.toJSONSchema(getEndpoint(route).input ?? z.object({}), { unrepresentable: 'any' });

export const callRoute = (client: UserClient, route: string, input = {}, options?: RequestOptions) =>
  client.call(getEndpoint(route), input, options);

/** POSTs `input` to `path`, and returns the id in the reply. */
export async function createRecord(client: UserClient, path: string, input = {}, options?: RequestOptions) {
  return (await callRoute(client, `POST ${path}`, input, options)).id as string;
}
