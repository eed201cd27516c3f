import type { ReactElement } from 'react';

import { Field, type FieldProps } from '@components/ui/Field';
import { useWording } from '@contexts/Wording';
import { useCenter } from '@hooks/useCenter';

/** Where a door's key is typed. In the demo, its hint gives the key. */
export function KeyField({ hint, ...field }: Omit<FieldProps, 'label'>): ReactElement {
  const { t } = useWording();
  const { mode } = useCenter();
  return (
    <Field
      testID="door-key-input"
      label={t('door.pair.key')}
      hint={mode === 'demo' ? t('door.pair.demoHint') : hint}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="go"
      {...field}
    />
  );
}
