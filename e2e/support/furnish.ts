import type { Center } from './center';

/** A center with something on every screen, and the ids that links need. */
export async function furnish(center: Center) {
  const staff = await center.staff();
  const member = await center.member('Montserrat Puigdomènech i Casadevall');
  const other = await center.member('Àlex', { show_in_attendee_lists: false });
  const { purchase } = await center.sell(member, 365);
  const full = await center.addClass('2027-03-10T19:00+01:00', { capacity: 2, level: 'advanced' });
  const dropped = await center.addClass('2027-03-11T19:00+01:00');
  await center.book(other, full);
  for (const session of [full, dropped]) await center.book(member, session);
  await center.book(await center.member('Laia'), full);
  await staff.call(`POST /staff/sessions/${dropped.id}/cancel`, { reason: 'Tatami 1' });
  await staff.call(`POST /staff/members/${member.id}/check-in`);
  const post = await member.call('POST /posts', { text: 'Oss!' });
  await other.call(`POST /posts/${post.id}/comments`, { text: 'Oss!' });
  await other.call(`POST /posts/${post.id}/reports`, { reason: 'Spam' });
  await other.call('POST /me/deletion-request');

  const ids = { classes: full.id, receipts: purchase.id, posts: post.id, members: member.id };
  return { staff, member, ids: new Map(Object.entries(ids)) };
}

export function linkTo(path: string, ids: Map<string, string>) {
  return path.replace('*', 'nowhere').replace(/(\w+)\/:id/, (_, kind) => {
    if (!ids.has(kind)) throw new Error(`To visit ${path}, furnish() must make one of ${kind}.`);
    return `${kind}/${ids.get(kind)}`;
  });
}
