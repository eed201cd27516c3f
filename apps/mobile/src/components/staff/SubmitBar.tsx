import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@components/ui/Button';
import { InlineError } from '@components/ui/InlineError';
import { useOnline } from '@hooks/useOnline';

import { StaffOffline } from './StaffOffline';

interface Props extends ComponentProps<typeof Button> {
  error?: unknown;
}

/** The footer of a staff form: its action, with the reason when it failed or cannot be taken. */
export function SubmitBar({ error, disabled, ...button }: Props): ReactElement {
  const online = useOnline();
  return (
    <>
      {online ? <InlineError error={error} /> : <StaffOffline />}
      <Button disabled={disabled || !online} {...button} />
    </>
  );
}
