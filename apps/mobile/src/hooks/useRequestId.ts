import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

interface RequestIds {
  /** The same id while the content is the same, so that the server takes a retry only once. */
  idFor: (content: unknown) => string;
  /** After a success, the same content is a new request. */
  forget: () => void;
}

export function useRequestId(): RequestIds {
  const last = useRef<{ content: string; id: string }>(undefined);
  return {
    idFor(value) {
      const content = JSON.stringify(value);
      if (last.current?.content !== content) last.current = { content, id: randomUUID() };
      return last.current.id;
    },
    forget: () => (last.current = undefined),
  };
}
