/** Members who book the class one after another. Each gets their `booking`. */
export async function fill(center, session, count) {
  const members = [];
  while (members.length < count) {
    const member = await center.member(`Member ${members.length + 1}`);
    members.push(Object.assign(member, { booking: await center.book(member, session) }));
  }
  return members;
}

/** Where each member stands in the class: a status, a waitlist position, or null. */
export function standings(members, session) {
  return Promise.all(
    members.map(async (member) => {
      const { my_booking } = await member.call(`GET /sessions/${session.id}`);
      return my_booking && (my_booking.waitlist_pos ?? my_booking.status);
    }),
  );
}

/** The notices in the member's inbox, newest first. */
export async function noticesOf(member) {
  return (await member.call('GET /notifications')).items.map(({ category, notice }) => ({
    category,
    ...notice,
  }));
}
