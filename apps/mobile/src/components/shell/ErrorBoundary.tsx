import { reloadAppAsync } from 'expo';
import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';

import { EmptyState } from '@components/ui/EmptyState';
import { Screen } from '@components/ui/Screen';
import { forgetQueries } from '@configs/queryClient';
import { useWording } from '@contexts/Wording';

// Stored answers from an older release are the one thing that would bring the same crash back.
async function restart(): Promise<void> {
  await forgetQueries();
  await reloadAppAsync();
}

function Crash(): ReactElement {
  const { t } = useWording();
  return (
    <Screen>
      <EmptyState
        icon="bandage"
        tone="danger"
        title={t('navigation.crash.title')}
        hint={t('navigation.crash.hint')}
        action={{ label: t('navigation.crash.restart'), onPress: restart }}
      />
    </Screen>
  );
}

/** Each screen has its own, so that a fault in one never takes the door code with it. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    return this.state.hasCrashed ? <Crash /> : this.props.children;
  }
}
