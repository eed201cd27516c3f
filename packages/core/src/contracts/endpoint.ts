import type { z } from 'zod';

export interface EndpointContract {
  summary: string;
  /** Needs no access token. Every other endpoint does, and those under /staff/ the staff role. */
  public?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Without one, the answer is 204. */
  response?: z.ZodType;
}

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export type EndpointTable = Record<`${Method} /${string}`, EndpointContract>;
