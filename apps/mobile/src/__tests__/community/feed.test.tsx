import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { api } from '../support/fakeApi';
import { currentRoute, hearLive, renderApp } from '../support/render';
import { MEMBER } from '../support/samples';
import { POST } from './samples';

const button = (name: string) => screen.findByRole('button', { name });
const press = async (name: string) => userEvent.press(await button(name));

function serve(post: typeof POST) {
  api.answer('GET /posts', { items: [post] });
  api.answer('GET /posts/:id', post);
  api.answer('GET /posts/:id/comments', { items: [] });
}

beforeEach(() => serve(POST));

test('a prospect is told why there is no feed, which opens with their first plan', async () => {
  api.refuse('GET /posts', 'members_only');
  await renderApp('community', { entitlements: [] });
  await button('Go to the Shop');
  expect(screen.queryByTestId('new-post')).toBeNull();

  serve(POST);
  await hearLive('posts');
  expect(await screen.findByText('Yesterday · 19:00')).toBeOnTheScreen();
});

test('a like shows before the answer, and is taken back if it fails', async () => {
  let answer: (post: typeof POST) => void = () => undefined;
  api.answer('PUT /posts/:id/like', () => new Promise((resolve) => (answer = resolve)));
  api.refuse('DELETE /posts/:id/like', 'unavailable');
  await renderApp('community');
  await press('Like (2)');
  await button('Remove your like (3)');

  answer({ ...POST, liked_by_me: true, like_count: 7 });
  await press('Remove your like (7)');
  await waitFor(() => expect(api.requests('DELETE /posts/:id/like')).toHaveLength(1));
  await button('Remove your like (7)');
  expect(api.requests('GET /posts')).toHaveLength(1);
});

test.each([
  ['another member', {}, 'Report post'],
  ['its author', { id: POST.profile_id }, 'Delete post'],
  ['staff', { role: 'staff' as const }, 'Hide post'],
])('a post offers %s one action', async (_, profile, action) => {
  await renderApp('posts/post-1', { profile });
  await button(action);
  expect(screen.getAllByRole('button', { name: /^\w+ post$/ })).toHaveLength(1);
});

test('deleting my post returns to a feed without it', async () => {
  serve({ ...POST, profile_id: MEMBER.id });
  api.answer('DELETE /posts/:id', () => api.answer('GET /posts', { items: [] }));
  await renderApp('community');
  await press('No comments');
  await press('Delete post');
  await press('Delete');
  await screen.findByText('No posts yet');
  expect(currentRoute()?.name).toBe('Community');
});

test('a refused comment stays typed, and its retry is the same request', async () => {
  api.refuse('POST /posts/:id/comments', 'unavailable');
  await renderApp('posts/post-1');
  await userEvent.paste(await screen.findByLabelText('Your comment'), 'What time?');
  await press('Send comment');
  await waitFor(async () => expect(await button('Send comment')).toBeEnabled());
  await press('Send comment');
  await waitFor(() => expect(api.requests('POST /posts/:id/comments')).toHaveLength(2));
  const [first, second] = api.requests('POST /posts/:id/comments');
  expect(first?.body).toEqual({ text: 'What time?', request_id: expect.any(String) });
  expect(second?.body).toEqual(first?.body);
});

test('a link to a post that is gone says so', async () => {
  api.refuse('GET /posts/:id', 'not_found');
  await renderApp('posts/post-1');
  expect(await screen.findByText('This post is no longer here')).toBeOnTheScreen();
});

test('out of sight the feed loads once, and catches up when it is opened', async () => {
  await renderApp('home');
  await screen.findByText(POST.text, { includeHiddenElements: true });
  serve({ ...POST, text: 'Newer' });
  await hearLive('posts');
  expect(api.requests('GET /posts')).toHaveLength(1);

  await userEvent.press(screen.getByRole('tab', { name: 'Community' }));
  expect(await screen.findByText('Newer')).toBeOnTheScreen();
});
