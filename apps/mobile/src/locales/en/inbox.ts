export const inbox = {
  title: 'Notifications',
  unread: 'New',
  unreadCount_zero: 'You’re up to date',
  unreadCount_one: '{{count}} unread',
  unreadCount_other: '{{count}} unread',
  markAllRead: 'Mark all as read',
  empty: 'No notifications',
  emptyHint: 'Freed places, schedule changes and the center’s announcements will appear here.',
  reminder: {
    title: '{{name}} starts in an hour',
    body: 'At {{time}}. Room: {{room}}.',
  },
} as const;
