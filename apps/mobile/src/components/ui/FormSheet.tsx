import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';

import { Button } from './Button';
import { DiscardDialog } from './DiscardDialog';
import { InlineError } from './InlineError';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  /** Closing asks first. */
  isDirty?: boolean;
  action: ComponentProps<typeof Button>;
  error: unknown;
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a sheet. Mount it to open it, so that it starts afresh each time. */
export function FormSheet({
  title,
  isDirty,
  action,
  error,
  onClose,
  children,
}: Props): ReactElement {
  const [isAsking, setAsking] = useState(false);
  return (
    <Sheet
      visible
      title={title}
      onClose={isDirty ? () => setAsking(true) : onClose}
      footer={
        <>
          <InlineError error={error} />
          <Button {...action} />
        </>
      }
    >
      {children}
      {isAsking && <DiscardDialog onDiscard={onClose} onKeep={() => setAsking(false)} />}
    </Sheet>
  );
}
