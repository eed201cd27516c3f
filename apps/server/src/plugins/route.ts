import {
  type Endpoint,
  type EndpointContract,
  type EndpointOutput,
  endpoints,
  type Method,
  type ParsedInput,
  type PublicEndpoint,
} from '@center/core/contracts';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import { z } from 'zod';

import type { Context } from '../context';
import type { Caller } from '../modules/auth/caller';

type Call<E extends Endpoint> = ParsedInput<E> & {
  request: FastifyRequest;
  reply: FastifyReply;
} & (E extends PublicEndpoint ? unknown : { caller: Caller });

/** A Buffer is JSON that is serialised already. */
type Handler<E extends Endpoint> = (call: Call<E>) => Promise<EndpointOutput<E> | Buffer>;

export type Route = <E extends Endpoint>(
  endpoint: E,
  handler: Handler<E>,
  options?: RouteShorthandOptions,
) => void;

/** A feature's routes. `app` is for the few that are not JSON, and so not in core's table. */
export type Routes = (route: Route, ctx: Context, app: FastifyInstance) => void;

const refusalSchema = z.object({ code: z.string(), message: z.string() });

/** Registers handlers under their contracts, which give the path, schemas and documentation. */
export function createRoute(app: FastifyInstance): Route {
  return <E extends Endpoint>(
    endpoint: E,
    handler: Handler<E>,
    options: RouteShorthandOptions = {},
  ) => {
    const contract: EndpointContract = endpoints[endpoint];
    const [method, url] = endpoint.split(' ') as [Method, string];
    const status = contract.response ? 200 : 204;
    app.route({
      ...options,
      method,
      url,
      config: { ...options.config, public: contract.public },
      schema: {
        summary: contract.summary,
        tags: url.split('/').slice(1, 2),
        ...(contract.public && { security: [] }),
        ...(contract.params && { params: contract.params }),
        ...(contract.query && { querystring: contract.query }),
        ...(contract.body && { body: contract.body }),
        response: { [status]: contract.response ?? z.null(), '4xx': refusalSchema },
      },
      async handler(request, reply) {
        const { params, query, body, caller } = request;
        const output = await handler({ params, query, body, caller, request, reply } as Call<E>);
        if (contract.response) reply.type('application/json; charset=utf-8');
        return reply.code(status).send(contract.response && output);
      },
    });
  };
}
