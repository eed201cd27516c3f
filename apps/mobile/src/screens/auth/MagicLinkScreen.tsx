import Constants from 'expo-constants';
import { useLinkingURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';

import { EntryFrame } from '@components/auth/EntryFrame';
import { Banner } from '@components/ui/Banner';
import { Button } from '@components/ui/Button';
import { InlineError } from '@components/ui/InlineError';
import { useWording } from '@contexts/Wording';
import { useCenter } from '@hooks/useCenter';
import { isBadInput, useSignIn } from '@hooks/useSignIn';
import { resetNavigation } from '@routes/navigation';
import { useSessionStore } from '@stores/session.store';

function openInPhoneApp(token: string): void {
  void Linking.openURL(`${Constants.expoConfig?.scheme}://app/sign-in#token=${token}`);
}

/** Mail scanners open every link they see, so the token is spent only by a tap. */
export function MagicLinkScreen(): ReactElement {
  const { t } = useWording();
  const { name } = useCenter();
  const token = useLinkingURL()?.match(/#token=([\w.~-]+)/)?.[1];
  const signIn = useSignIn();
  const isSignedIn = useSessionStore(({ profile }) => profile !== null);

  return (
    <EntryFrame title={name} subtitle={t('auth.link.subtitle')}>
      {token ? (
        <InlineError error={signIn.error} />
      ) : (
        <Banner tone="danger" message={t('auth.link.incomplete')} />
      )}
      {token && !isBadInput(signIn.error) ? (
        <>
          {isSignedIn && signIn.isIdle && <Banner tone="info" message={t('auth.link.replaces')} />}
          <Button
            testID="use-link"
            label={t('auth.signIn')}
            loading={signIn.isPending}
            onPress={() => signIn.mutate({ token }, { onSuccess: resetNavigation })}
          />
          {Platform.OS === 'web' && (
            <Button
              variant="secondary"
              icon="phone-portrait"
              label={t('auth.link.openApp')}
              onPress={() => openInPhoneApp(token)}
            />
          )}
        </>
      ) : (
        <Button label={t('auth.link.startAgain')} onPress={resetNavigation} />
      )}
    </EntryFrame>
  );
}
