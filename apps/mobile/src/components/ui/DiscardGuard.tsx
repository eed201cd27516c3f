import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';

import { askBeforeUnload } from '@gateways/unload';

import { DiscardDialog } from './DiscardDialog';

/** Asks before its screen is left with unsaved input. Turn `when` off before leaving on a save. */
export function DiscardGuard({ when }: { when: boolean }): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();

  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  useEffect(() => (when ? askBeforeUnload() : undefined), [when]);

  return (
    leaving && (
      <DiscardDialog
        onDiscard={() => {
          setLeaving(undefined);
          navigation.dispatch(leaving);
        }}
        onKeep={() => setLeaving(undefined)}
      />
    )
  );
}
