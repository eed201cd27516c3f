import { create } from 'axios';

import { SERVER_ADDRESS } from './serverAddress';

export const http = create({
  baseURL: SERVER_ADDRESS,
  timeout: 15_000,
  validateStatus: null,
  transitional: { clarifyTimeoutError: true },
});
