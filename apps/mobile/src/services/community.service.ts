import type { EndpointInput, FlaggedPost, Page, Post, PostComment } from '@center/core/contracts';

import { callApi } from './api';

export type ReviewState = NonNullable<EndpointInput<'GET /staff/posts'>['query']['state']>;

const POSTS_PER_PAGE = 20;

export const communityService = {
  feed: (cursor?: string): Promise<Page<Post>> =>
    callApi('GET /posts', { query: { cursor, limit: POSTS_PER_PAGE } }),
  post: (id: string): Promise<Post> => callApi('GET /posts/:id', { params: { id } }),
  publish: (body: EndpointInput<'POST /posts'>['body']): Promise<Post> =>
    callApi('POST /posts', { body }),
  remove: (id: string): Promise<void> => callApi('DELETE /posts/:id', { params: { id } }),
  setLike: (id: string, liked: boolean): Promise<Post> =>
    callApi(liked ? 'PUT /posts/:id/like' : 'DELETE /posts/:id/like', { params: { id } }),

  comments: (id: string, cursor?: string): Promise<Page<PostComment>> =>
    callApi('GET /posts/:id/comments', { params: { id }, query: { cursor } }),
  comment: (id: string, text: string, request_id: string): Promise<PostComment> =>
    callApi('POST /posts/:id/comments', { params: { id }, body: { text, request_id } }),
  removeComment: (id: string): Promise<void> => callApi('DELETE /comments/:id', { params: { id } }),

  report: (id: string, reason: string): Promise<void> =>
    callApi('POST /posts/:id/reports', { params: { id }, body: { reason } }),
  flagged: (state: ReviewState, cursor?: string): Promise<Page<FlaggedPost>> =>
    callApi('GET /staff/posts', { query: { state, cursor } }),
  setHidden: (id: string, hidden: boolean): Promise<Post> =>
    callApi(hidden ? 'POST /staff/posts/:id/hide' : 'POST /staff/posts/:id/restore', {
      params: { id },
    }),
};
