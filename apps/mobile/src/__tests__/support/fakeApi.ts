import { REFUSALS, type Endpoint, type RefusalCode } from '@center/core/contracts';
import { AxiosError } from 'axios';

import { http } from '@configs/http';

import { NOW } from './samples';

interface Request {
  params: Record<string, string>;
  query: any;
  body: any;
}

type Reply = (request: Request) => Promise<{ status: number; data: unknown }>;

const replies = new Map<Endpoint, Reply>();
const received: (Request & { endpoint: Endpoint })[] = [];

function refusal(code: RefusalCode) {
  const [status, message] = REFUSALS[code];
  return { status, data: { code, message } };
}

/** The server, at the axios boundary. What a test has not answered is refused as not found. */
export const api = {
  /** Answers with a value, or with what a function makes of the request. */
  answer(endpoint: Endpoint, data?: object | ((request: Request) => unknown)) {
    replies.set(endpoint, async (request) => ({
      status: 200,
      data: typeof data === 'function' ? await data(request) : data,
    }));
  },
  refuse(endpoint: Endpoint, code: RefusalCode) {
    replies.set(endpoint, async () => refusal(code));
  },
  /** Leaves these requests, or without a name all of them, without an answer. */
  drop(endpoint?: Endpoint) {
    for (const dropped of endpoint ? [endpoint] : replies.keys()) {
      replies.set(dropped, () => Promise.reject(new AxiosError('Network Error')));
    }
  },
  isAnswered: (endpoint: Endpoint) => replies.has(endpoint),
  requests: (endpoint: Endpoint): Request[] => received.filter((r) => r.endpoint === endpoint),
};

let startedAt = 0;

beforeEach(() => {
  replies.clear();
  received.length = 0;
  startedAt = Date.now();
});

http.defaults.adapter = async (config) => {
  const line = `${config.method?.toUpperCase()} ${config.url}`;
  const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
  let reply = refusal('not_found') as Awaited<ReturnType<Reply>>;
  for (const [endpoint, answer] of replies) {
    const match = new RegExp(`^${endpoint.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(line);
    if (!match) continue;
    const request = { params: { ...match.groups }, query: config.params, body };
    received.push({ endpoint, ...request });
    reply = await answer(request);
    break;
  }
  const headers = { 'x-server-time': String(NOW + Date.now() - startedAt) };
  return { ...reply, headers, config, statusText: '' };
};
