import type { ReactElement, ReactNode } from 'react';

import { ErrorLine } from '@components/ui/ErrorLine';
import { Text } from '@components/ui/Text';
import { View, type ViewProps } from '@components/ui/View';

interface Props {
  /** Seen only: the control inside names itself to screen readers. */
  label: string;
  error?: string;
  className?: string;
  children: ReactNode;
  /** Lets a form move the focus here, which brings the error into view. */
  ref?: ViewProps['ref'];
}

/** Gives a picker or a group of choices the label and the error that a `Field` has. */
export function Labelled({ label, error, className = '', children, ref }: Props): ReactElement {
  return (
    <View
      ref={ref}
      tabIndex={ref ? -1 : undefined}
      className={`web:!shadow-none web:!outline-none gap-1.5 ${className}`}
    >
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      {children}
      {error ? <ErrorLine message={error} /> : null}
    </View>
  );
}
