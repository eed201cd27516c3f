import type { Post } from '@center/core/contracts';

export const POST: Post = {
  id: 'post-1',
  profile_id: 'someone-else',
  author: { display_name: 'Biel', avatar_url: null },
  text: 'Open mat on Sunday',
  photo_urls: [],
  like_count: 2,
  comment_count: 0,
  liked_by_me: false,
  hidden: false,
  created_at: '2027-03-09T18:00:00.000Z',
};
