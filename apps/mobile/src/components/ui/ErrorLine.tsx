import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { Text } from './Text';
import { View } from './View';

/** What is wrong with an input, set under it. */
export function ErrorLine({ message }: { message: string }): ReactElement {
  return (
    <View role="alert" aria-live="assertive" className="flex-row items-center gap-1.5">
      <Icon name="alert-circle" size={16} color="danger" />
      <Text variant="small" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
