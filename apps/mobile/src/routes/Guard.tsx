import { useIsFocused } from '@react-navigation/native';
import { Suspense, type ComponentType, type ReactElement, type ReactNode } from 'react';

import { ErrorBoundary } from '@components/shell/ErrorBoundary';
import { ScreenLoading } from '@components/shell/ScreenLoading';
import { useReturnFocus } from '@gateways/returnFocus';
import { useGate, type Gate } from '@hooks/useGate';
import { LockScreen } from '@screens/auth/LockScreen';
import { WelcomeScreen } from '@screens/auth/WelcomeScreen';
import { MissingScreen } from '@screens/MissingScreen';
import { useSessionStore } from '@stores/session.store';

import { deferred } from './deferred';
import type { NamedRoute } from './table';

const GATE_SCREENS: Record<Gate, ComponentType> = {
  Welcome: WelcomeScreen,
  Lock: LockScreen,
  FirstRun: deferred('FirstRunScreen'),
};

interface GuardProps {
  audience: NamedRoute['audience'];
  children: ReactNode;
}

function GateScreen({ gate }: { gate: Gate }): ReactNode {
  const Screen = GATE_SCREENS[gate];
  return useIsFocused() && <Screen />;
}

function Admitted({ audience, children }: GuardProps): ReactNode {
  const gate = useGate();
  const isStaff = useSessionStore(({ profile }) => profile?.role === 'staff');
  if (audience === 'public') return children;
  if (gate) return <GateScreen gate={gate} />;
  return audience === 'staff' && !isStaff ? <MissingScreen /> : children;
}

/**
 * Wraps every screen. Signing in, unlocking and the first-run form take the place of the screen
 * that was asked for, so its link is still there when they are done.
 */
export function Guard(props: GuardProps): ReactElement {
  useReturnFocus();
  return (
    <ErrorBoundary>
      <Suspense fallback={<ScreenLoading />}>
        <Admitted {...props} />
      </Suspense>
    </ErrorBoundary>
  );
}
