import type { z } from 'zod';

import { authEndpoints } from './auth';
import { catalogEndpoints } from './catalog';
import { centerEndpoints } from './center';
import { classEndpoints } from './classes';
import { communityEndpoints } from './community';
import { doorEndpoints } from './door';
import { memberEndpoints } from './members';
import { notificationEndpoints } from './notifications';
import { passEndpoints } from './passes';
import { profileEndpoints } from './profile';
import { timetableEndpoints } from './timetable';

/** The whole JSON API. The server validates with it, and the app's calls are typed by it. */
export const endpoints = {
  ...centerEndpoints,
  ...authEndpoints,
  ...profileEndpoints,
  ...catalogEndpoints,
  ...passEndpoints,
  ...doorEndpoints,
  ...classEndpoints,
  ...timetableEndpoints,
  ...notificationEndpoints,
  ...communityEndpoints,
  ...memberEndpoints,
};

type Contracts = typeof endpoints;
type PartsOf<E extends Endpoint> = keyof Contracts[E] & ('params' | 'query' | 'body');

export type Endpoint = keyof Contracts;

export type PublicEndpoint = {
  [E in Endpoint]: Contracts[E] extends { public: true } ? E : never;
}[Endpoint];

/** What a client sends. */
export type EndpointInput<E extends Endpoint> = { [P in PartsOf<E>]: z.input<Contracts[E][P]> };

/** The same once validated and cleaned, as a handler gets it. */
export type ParsedInput<E extends Endpoint> = { [P in PartsOf<E>]: z.output<Contracts[E][P]> };

export type EndpointOutput<E extends Endpoint> = Contracts[E] extends { response: infer Response }
  ? z.output<Response>
  : void;
