import type { InboxItem } from '@center/core/contracts';

export type PushTarget = Pick<InboxItem, 'target_type' | 'target_id'> & {
  /** The inbox item behind the message; a reminder has none. */
  id?: string;
};

export interface PushMessage {
  title: string;
  body: string;
  target: PushTarget;
}

export interface Reminder extends PushMessage {
  /** Milliseconds from now, since the phone's clock may be wrong. */
  delayMs: number;
}

type Unsubscribe = () => void;

export interface PushGateway {
  /** Asks for permission the first time. Null when it is denied, or there is nothing to register. */
  register(): Promise<string | null>;
  onReceive(listener: (message: PushMessage) => void): Unsubscribe;
  onOpen(listener: (target: PushTarget) => void): Unsubscribe;
  /** Delivers what the live connection brought. */
  show(message: PushMessage): Promise<void>;
  /** Replaces all reminders. */
  setReminders(reminders: Reminder[]): Promise<void>;
}
