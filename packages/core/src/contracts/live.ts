/** What has gone stale. The live connection carries no data, only these words. */
export type LiveTopic =
  'schedule' | 'bookings' | 'access' | 'notifications' | 'profile' | 'posts' | 'catalog' | 'staff';

export interface LiveMessage {
  topics: LiveTopic[];
}
