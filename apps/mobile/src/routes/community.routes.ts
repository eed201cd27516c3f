import { CommunityScreen } from '@screens/member/CommunityScreen';

import { deferred } from './deferred';
import { defineScreen } from './defineScreen';

export const communityRoutes = {
  Community: defineScreen({
    path: 'community',
    title: 'community.title',
    component: CommunityScreen,
  }),
  Compose: defineScreen({
    path: 'community/new',
    title: 'community.compose.title',
    component: deferred('ComposeScreen'),
  }),
  PostDetail: defineScreen({
    path: 'posts/:id',
    title: 'community.postTitle',
    component: deferred('PostDetailScreen'),
  }),
  PostReview: defineScreen({
    path: 'staff/posts',
    title: 'community.review.title',
    component: deferred('PostReviewScreen'),
    audience: 'staff',
  }),
};
