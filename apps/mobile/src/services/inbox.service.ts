import type { EndpointOutput } from '@center/core/contracts';
import { Platform } from 'react-native';

import { callApi } from './api';

export type InboxPage = EndpointOutput<'GET /notifications'>;

export const inboxService = {
  page: (cursor?: string): Promise<InboxPage> =>
    callApi('GET /notifications', { query: { cursor, limit: 30 } }),
  markRead: (id: string): Promise<unknown> =>
    callApi('POST /notifications/:id/read', { params: { id } }),
  markAllRead: (): Promise<unknown> => callApi('POST /notifications/read'),
  registerDevice: (push_token: string): Promise<unknown> =>
    callApi('POST /devices', {
      body: { push_token, platform: Platform.OS === 'ios' ? 'ios' : 'android' },
    }),
};
