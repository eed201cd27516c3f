import type { LiveTopic } from '@center/core/contracts';
import { sql } from 'drizzle-orm';

import type { Store } from '../../db/store';

/** `everyone`, `staff`, or a profile's id. */
export type Audience = string;
type Signal = [Audience, LiveTopic[]];

export interface LiveListener {
  audiences: Audience[];
  hear: (topics: LiveTopic[]) => void;
  /** Signals were lost: the listener must start over. */
  drop: () => void;
}

export interface LiveHub {
  publish: (audience: Audience, ...topics: LiveTopic[]) => void;
  /** Returns the function that unsubscribes. */
  subscribe: (listener: LiveListener) => () => void;
  close: () => Promise<void>;
}

const CHANNEL = 'live';
const GATHER_MS = 100;
/** Keeps a payload under PostgreSQL's 8,000 bytes. */
const SIGNALS_PER_NOTIFY = 50;

/** Carries signals between server processes through LISTEN/NOTIFY, a rush's worth at a time. */
export async function createLiveHub(store: Store): Promise<LiveHub> {
  const listeners = new Map<Audience, Set<LiveListener>>();
  const gathered = new Map<Audience, Set<LiveTopic>>();
  let timer: NodeJS.Timeout | undefined;

  function dropEveryone(): void {
    for (const listener of listeners.get('everyone') ?? []) listener.drop();
  }

  async function flush(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    const signals = [...gathered].map(([audience, topics]): Signal => [audience, [...topics]]);
    gathered.clear();
    const payloads: string[] = [];
    while (signals.length > 0) payloads.push(JSON.stringify(signals.splice(0, SIGNALS_PER_NOTIFY)));
    await store.db
      .execute(sql`select pg_notify(${CHANNEL}, p) from unnest(${sql.param(payloads)}::text[]) p`)
      .catch(dropEveryone);
  }

  await store.listen(CHANNEL, {
    onGap: dropEveryone,
    onMessage(payload) {
      for (const [audience, topics] of JSON.parse(payload) as Signal[]) {
        for (const listener of listeners.get(audience) ?? []) listener.hear(topics);
      }
    },
  });

  return {
    publish(audience, ...topics) {
      gathered.set(audience, new Set([...(gathered.get(audience) ?? []), ...topics]));
      timer ??= setTimeout(flush, GATHER_MS);
    },
    subscribe(listener) {
      for (const audience of listener.audiences) {
        listeners.set(audience, (listeners.get(audience) ?? new Set()).add(listener));
      }
      return () => {
        for (const audience of listener.audiences) {
          listeners.get(audience)?.delete(listener);
          if (listeners.get(audience)?.size === 0) listeners.delete(audience);
        }
      };
    },
    close: flush,
  };
}
