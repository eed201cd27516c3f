import type { LiveTopic } from '@center/core/contracts';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { listenLive } from '@services/live.service';
import { paced } from '@utils/paced';

// Uneven, so that the phones watching one class drift apart during a rush.
const pauseMs = (): number => 750 + Math.random() * 750;

/** Refetches the queries whose key starts with a topic that the server announces. */
export function useLive(): void {
  const client = useQueryClient();
  useEffect(
    () =>
      listenLive({
        onTopic: paced<LiveTopic>(
          (topic) => client.invalidateQueries({ queryKey: [topic] }),
          pauseMs,
        ),
        onGap: () => void client.invalidateQueries({ predicate: ({ meta }) => !meta?.public }),
      }),
    [client],
  );
}
