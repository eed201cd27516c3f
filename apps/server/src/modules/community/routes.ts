import type { Route, Routes } from '../../plugins/route';
import { Refusal } from '../../refusal';
import { transact } from '../../unit';
import { addComment, deleteComment, listComments } from './comments';
import { listFlagged, reportPost, reviewPost } from './moderation';
import { deleteOwnPost, publishPost, setLike } from './posts';
import { isShown, listPosts, postById } from './queries';

/** Anyone can sign up, so the community opens with an account's first plan. */
function forMembersOnly(route: Route): Route {
  return (endpoint, handler) =>
    route(endpoint, handler, {
      async preValidation({ caller }) {
        if (!caller.seesMembers) throw new Refusal('members_only');
      },
    });
}

export const communityRoutes: Routes = (anyRoute, ctx) => {
  const { db } = ctx;
  const route = forMembersOnly(anyRoute);

  route('GET /posts', ({ caller, query }) => listPosts(db, caller, isShown, query));
  route('GET /posts/:id', ({ caller, params }) => postById(db, caller, params.id));
  route('POST /posts', ({ caller, body }) =>
    transact(ctx, (unit) => publishPost(unit, caller, body)),
  );
  route('DELETE /posts/:id', ({ caller, params }) =>
    transact(ctx, (unit) => deleteOwnPost(unit, caller, params.id)),
  );
  route('PUT /posts/:id/like', ({ caller, params }) => setLike(db, caller, params.id, true));
  route('DELETE /posts/:id/like', ({ caller, params }) => setLike(db, caller, params.id, false));

  route('GET /posts/:id/comments', ({ caller, params, query }) =>
    listComments(db, caller, params.id, query),
  );
  route('POST /posts/:id/comments', ({ caller, params, body }) =>
    transact(ctx, (unit) => addComment(unit, caller, params.id, body)),
  );
  route('DELETE /comments/:id', ({ caller, params }) =>
    transact(ctx, (unit) => deleteComment(unit, caller, params.id)),
  );

  route('POST /posts/:id/reports', ({ caller, params, body }) =>
    transact(ctx, (unit) => reportPost(unit, caller, params.id, body.reason)),
  );
  route('GET /staff/posts', ({ caller, query }) => listFlagged(db, caller, query));
  route('POST /staff/posts/:id/hide', ({ caller, params }) =>
    transact(ctx, (unit) => reviewPost(unit, caller, params.id, true)),
  );
  route('POST /staff/posts/:id/restore', ({ caller, params }) =>
    transact(ctx, (unit) => reviewPost(unit, caller, params.id, false)),
  );
};
