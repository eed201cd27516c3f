import type { Page, Post } from '@center/core/contracts';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { isRefusal } from '@services/apiError';
import { communityService, type ReviewState } from '@services/community.service';
import { isGone } from '@utils/isGone';
import { showToast } from '@utils/toast';

import { useErrorText } from './useErrorText';
import { useIsInFront } from './useIsInFront';
import { usePagedList } from './usePagedList';

export const postKeys = {
  all: ['posts'] as const,
  feed: ['posts', 'feed'] as const,
  one: (id: string) => ['posts', 'one', id] as const,
  comments: (id: string) => ['posts', 'one', id, 'comments'] as const,
  flagged: (state: ReviewState) => ['posts', 'flagged', state] as const,
};

type Feed = InfiniteData<Page<Post>>;

/** Brings one post up to date in the feed, without fetching all of its pages again. */
function refreshInFeed(client: QueryClient, post: Post): void {
  const feed = client.getQueryState<Feed>(postKeys.feed);
  if (!feed?.data) return;
  const pages = feed.data.pages.map((page) => ({
    ...page,
    items: page.items.map((item) => (item.id === post.id ? post : item)),
  }));
  // The rest of the feed is as stale as it was.
  const updatedAt = feed.isInvalidated ? 0 : feed.dataUpdatedAt;
  client.setQueryData(postKeys.feed, { ...feed.data, pages }, { updatedAt });
}

/** A refusal that outranks whatever was loaded before it. */
export function absenceOf({ error }: { error: unknown }): 'locked' | 'gone' | undefined {
  if (isRefusal(error, 'members_only')) return 'locked';
  return isGone(error) ? 'gone' : undefined;
}

/** Out of sight it loads once, to be ready, and catches up with the news when it is looked at. */
export function useFeed(): UseInfiniteQueryResult<Post[]> {
  const isInFront = useIsInFront(postKeys.feed);
  return usePagedList(postKeys.feed, communityService.feed, {
    enabled: ({ state }) => isInFront() || state.status === 'pending',
  });
}

export function usePost(id: string): UseQueryResult<Post> {
  const client = useQueryClient();
  return useQuery({
    queryKey: postKeys.one(id),
    staleTime: 0,
    placeholderData: () =>
      client
        .getQueryData<Feed>(postKeys.feed)
        ?.pages.flatMap((page) => page.items)
        .find((post) => post.id === id),
    queryFn: async () => {
      const post = await communityService.post(id);
      refreshInFeed(client, post);
      return post;
    },
  });
}

/** Shows a tap at once, and goes back to what the server last said if it fails. */
export function useLike(post: Post): { liked: boolean; count: number; toggle: () => void } {
  const client = useQueryClient();
  const errorText = useErrorText();
  const { mutate, isPending, variables } = useMutation({
    // Quick taps reach the server in order.
    scope: { id: post.id },
    mutationFn: (liked: boolean) => communityService.setLike(post.id, liked),
    onSuccess(saved) {
      client.setQueryData(postKeys.one(saved.id), saved);
      refreshInFeed(client, saved);
    },
    onError: (error) => showToast(errorText(error), 'danger'),
  });
  const liked = isPending ? variables : post.liked_by_me;
  const count = post.like_count + Number(liked) - Number(post.liked_by_me);
  return { liked, count, toggle: () => mutate(!liked) };
}

/** A change after which any list or post may read differently. */
export function usePostsChange<Input = void>(
  change: (input: Input) => Promise<unknown>,
  onDone: () => void,
): UseMutationResult<unknown, Error, Input> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: change,
    onSuccess() {
      onDone();
      void client.invalidateQueries({ queryKey: postKeys.all });
    },
  });
}

export function useDeletePost(
  id: string,
  onDone: () => void,
): UseMutationResult<unknown, Error, void> {
  return usePostsChange(() => communityService.remove(id), onDone);
}
