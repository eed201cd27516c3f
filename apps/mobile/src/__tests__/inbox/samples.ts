export const BOXING = {
  id: 'boxing',
  name_es: 'Boxeo',
  name_ca: 'Boxa',
  name_en: 'Boxing',
  color: '#2563EB',
};

export function promotion(id: string, changes = {}) {
  return {
    id,
    category: 'class',
    notice: { key: 'promoted', discipline: BOXING, starts_at: '2027-03-10T18:00:00Z' },
    target_type: 'session',
    target_id: `class-${id}`,
    read: false,
    created_at: '2027-03-10T08:00:00Z',
    ...changes,
  };
}

export const inboxOf = (...items) => ({
  items,
  unread_count: items.filter(({ read }) => !read).length,
});
