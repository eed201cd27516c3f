import type { LiveTopic } from '@center/core/contracts';
import { useQueryClient } from '@tanstack/react-query';

/** Pull to refresh for a screen that draws on several topics. */
export function useRefreshTopics(...topics: LiveTopic[]): () => Promise<unknown> {
  const client = useQueryClient();
  return () => Promise.all(topics.map((topic) => client.invalidateQueries({ queryKey: [topic] })));
}
