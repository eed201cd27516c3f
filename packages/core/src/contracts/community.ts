import { z } from 'zod';

import { MAX_COMMENT_LENGTH, MAX_POST_LENGTH, MAX_POST_PHOTOS } from '../rules/limits';
import type { EndpointTable } from './endpoint';
import {
  faceSchema,
  id,
  idParams,
  instant,
  pageOf,
  pageQuery,
  problem,
  request_id,
  text,
  textOrEmpty,
} from './fields';

const authored = z.object({
  id,
  profile_id: id,
  author: faceSchema,
  text: z.string(),
  created_at: instant,
});

const postSchema = authored.extend({
  photo_urls: z.array(z.string()),
  like_count: z.number(),
  comment_count: z.number(),
  liked_by_me: z.boolean(),
  hidden: z.boolean(),
});
export type Post = z.infer<typeof postSchema>;

const commentSchema = authored.extend({ post_id: id });
export type PostComment = z.infer<typeof commentSchema>;

const flaggedPostSchema = postSchema.extend({
  reports: z.array(z.object({ reason: z.string(), created_at: instant })),
});
export type FlaggedPost = z.infer<typeof flaggedPostSchema>;

export const postTextInput = z.object({ text: textOrEmpty(MAX_POST_LENGTH) });
export const commentInput = z.object({ text: text(MAX_COMMENT_LENGTH) });
export const reportInput = z.object({ reason: text(300) });

const newPostInput = z
  .object({
    request_id,
    text: postTextInput.shape.text.default(''),
    photo_urls: z.array(text(200)).max(MAX_POST_PHOTOS, problem('too_many_photos')).default([]),
  })
  .refine((post) => post.text !== '' || post.photo_urls.length > 0, {
    ...problem('empty_post'),
    path: ['text'],
  });

const onPost = { params: idParams, response: postSchema };

export const communityEndpoints = {
  'POST /media': {
    summary:
      'Upload a JPEG, PNG or WebP as the multipart field `file`; `url` + `/small` is its small version',
    response: z.object({ url: z.string() }),
  },
  'GET /posts': {
    summary: 'The feed, newest first',
    query: pageQuery,
    response: pageOf(postSchema),
  },
  'POST /posts': { summary: 'Publish a post', body: newPostInput, response: postSchema },
  'GET /posts/:id': { summary: 'One post', ...onPost },
  'DELETE /posts/:id': { summary: 'Delete my post', params: idParams },
  'PUT /posts/:id/like': { summary: 'Like a post', ...onPost },
  'DELETE /posts/:id/like': { summary: 'Take my like back', ...onPost },
  'GET /posts/:id/comments': {
    summary: 'The comments on a post, oldest first',
    params: idParams,
    query: pageQuery,
    response: pageOf(commentSchema),
  },
  'POST /posts/:id/comments': {
    summary: 'Comment on a post',
    params: idParams,
    body: commentInput.extend({ request_id }),
    response: commentSchema,
  },
  'DELETE /comments/:id': { summary: 'Delete my comment, or as staff any', params: idParams },
  'POST /posts/:id/reports': {
    summary: 'Report a post; three reporters hide it',
    params: idParams,
    body: reportInput,
  },
  'GET /staff/posts': {
    summary: 'Posts whose reports await a decision, or hidden posts, newest first',
    query: pageQuery.extend({ state: z.enum(['reported', 'hidden']).default('reported') }),
    response: pageOf(flaggedPostSchema),
  },
  'POST /staff/posts/:id/hide': { summary: 'Hide a post and clear its reports', ...onPost },
  'POST /staff/posts/:id/restore': { summary: 'Show a post and clear its reports', ...onPost },
} satisfies EndpointTable;
