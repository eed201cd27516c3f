import type { ComponentProps, ReactElement } from 'react';

import { ConfirmDialog } from '@components/ui/ConfirmDialog';
import type { StaffWrite } from '@hooks/useStaffWrite';
import { showToast } from '@utils/toast';

interface Props<Input> extends Pick<
  ComponentProps<typeof ConfirmDialog>,
  'title' | 'message' | 'confirmLabel' | 'destructive' | 'onClose' | 'children'
> {
  write: StaffWrite<Input>;
  input: Input;
  /** The toast once it is done. */
  done: string;
  onDone?: () => void;
}

/** Asks, writes, and then either says that it is done or stays open with the refusal. */
export function ConfirmWrite<Input>({
  write,
  input,
  done,
  onDone,
  ...dialog
}: Props<Input>): ReactElement {
  // Awaited, because the write may take away the very row that holds this dialog.
  async function confirm(): Promise<void> {
    try {
      await write.mutateAsync(input);
    } catch {
      return;
    }
    showToast(done);
    dialog.onClose();
    onDone?.();
  }

  return (
    <ConfirmDialog
      visible
      loading={write.isPending}
      error={write.error}
      onConfirm={() => void confirm()}
      {...dialog}
    />
  );
}
