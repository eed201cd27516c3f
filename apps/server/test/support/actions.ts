import fc from 'fast-check';

export const HOURS = ['15', '16', '17', '18', '19'];

/** Each takes the center, a member, a class and a small number, and resolves to the reply. */
const ACTIONS = {
  book: (center, member, { id }) => member.request(`POST /sessions/${id}/bookings`),
  async cancel(center, member, { id }) {
    const { my_booking } = await member.call(`GET /sessions/${id}`);
    return member.request(`DELETE /bookings/${my_booking?.id ?? id}`);
  },
  resize: ({ staff }, member, { id }, number) =>
    staff.request(`PATCH /staff/sessions/${id}`, { capacity: 1 + (number % 3) }),
  move: ({ staff }, member, { id }, number) =>
    staff.request(`PATCH /staff/sessions/${id}`, {
      starts_at: `2026-10-${20 + (number % 2)}T${HOURS[number]}:00`,
    }),
  async refund({ staff }, member) {
    const [held] = (await member.call('GET /me/access')).entitlements;
    return staff.request(`POST /staff/purchases/${held?.purchase_id ?? member.id}/refund`);
  },
  sell: ({ staff, products }, { email }, session, number) =>
    staff.request('POST /staff/sales', {
      email,
      product_id: products[number % 2 ? 30 : 1].id,
      method: 'cash',
    }),
};

export const anyAction = fc.record({
  name: fc.constantFrom(
    ...Object.keys(ACTIONS),
    ...Array(6).fill('book'),
    'cancel',
    'resize',
    'resize',
  ),
  member: fc.nat(999),
  session: fc.nat(HOURS.length - 1),
  number: fc.nat(HOURS.length - 1),
});

export function perform(center, members, classes, { name, member, session, number }) {
  return ACTIONS[name](center, members[member % members.length], classes[session], number);
}
