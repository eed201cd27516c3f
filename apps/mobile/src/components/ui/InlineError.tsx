import type { ReactElement } from 'react';

import { useErrorText } from '@hooks/useErrorText';

import { Banner } from './Banner';

/** A refusal or failure in the reader's language, beside its button. Nothing without an error. */
export function InlineError({ error }: { error: unknown }): ReactElement | null {
  const errorText = useErrorText();
  return error ? <Banner tone="danger" message={errorText(error)} /> : null;
}
