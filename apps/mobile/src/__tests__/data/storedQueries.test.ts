import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { persistOptions } from '@configs/queryClient';

test('what opts in is stored, even after a failed refetch, and without other members', async () => {
  const before = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const faces = [{ display_name: 'Àlex', avatar_url: null }];
  const week = { queryKey: ['schedule'], meta: { persist: true } };
  await before.prefetchQuery({
    ...week,
    queryFn: () => ({ room: 'A', attendees: faces, sessions: [{ faces }] }),
  });
  await before.prefetchQuery({ ...week, queryFn: () => Promise.reject(new Error('offline')) });
  await before.prefetchQuery({ queryKey: ['posts'], queryFn: () => faces });

  await persistQueryClientSave({ ...persistOptions, queryClient: before });
  const after = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  await persistQueryClientRestore({ ...persistOptions, queryClient: after });

  expect(after.getQueryState(['schedule'])).toMatchObject({
    data: { room: 'A', attendees: [], sessions: [{ faces: [] }] },
    status: 'success',
    isInvalidated: true,
  });
  expect(after.getQueryState(['posts'])).toBeUndefined();
});
