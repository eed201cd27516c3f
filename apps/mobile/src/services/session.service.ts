import type { SignIn, Tokens } from '@center/core/contracts';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { forgetQueries } from '@configs/queryClient';
import { otherTabs } from '@gateways/otherTabs';
import { secureStorage } from '@gateways/secureStorage';
import { SIGNED_OUT, useSessionStore, type Account } from '@stores/session.store';

const ACCOUNT_KEY = 'account';
const TOKENS_KEY = 'tokens';
const SECRET_KEY = 'qr-secret';

// The secret is written last and removed last, so it marks a finished sign-in or sign-out.
otherTabs.restartWhenTheyChange(SECRET_KEY);

/** Storage that fails costs a sign-in at the next launch; the running app has it all in memory. */
async function keepSecret(key: string, value: string): Promise<void> {
  await secureStorage.write(key, value).catch(() => dropSecret(key));
}

async function dropSecret(key: string): Promise<void> {
  await secureStorage.remove(key).catch(() => undefined);
}

async function storedTokens(): Promise<Tokens | null> {
  return JSON.parse((await secureStorage.read(TOKENS_KEY)) ?? 'null');
}

/** Another tab may have rotated the tokens since this one last looked. */
export async function latestTokens(): Promise<Tokens | null> {
  return (await storedTokens().catch(() => null)) ?? useSessionStore.getState().tokens;
}

export async function saveTokens(tokens: Tokens): Promise<void> {
  useSessionStore.setState({ tokens });
  await keepSecret(TOKENS_KEY, JSON.stringify(tokens));
}

export async function saveQrSecret(qrSecret: string): Promise<void> {
  useSessionStore.setState({ qrSecret });
  await keepSecret(SECRET_KEY, qrSecret);
}

export async function saveAccount(change: Partial<Account>): Promise<void> {
  useSessionStore.setState(change);
  const { tokens, qrSecret, locked, ...account } = useSessionStore.getState();
  await AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(account)).catch(() => undefined);
}

/** Rejects when storage cannot be read, which leaves the app signed out. */
export async function restoreSession(): Promise<void> {
  const [storedAccount, tokens, qrSecret] = await Promise.all([
    AsyncStorage.getItem(ACCOUNT_KEY),
    storedTokens(),
    secureStorage.read(SECRET_KEY),
  ]);
  if (storedAccount && tokens && qrSecret) {
    const account: Account = JSON.parse(storedAccount);
    useSessionStore.setState({ ...account, tokens, qrSecret, locked: account.lockEnabled });
  } else if (storedAccount || tokens || qrSecret) {
    // Half a session: the iOS keychain outlives an uninstall, and a backup holds all but it.
    await endSession();
  }
}

export async function beginSession(signIn: SignIn): Promise<void> {
  const { profile, qr_secret: qrSecret, ...tokens } = signIn;
  const previous = useSessionStore.getState();
  const isSameMember = previous.profile?.id === profile.id;
  if (!isSameMember) void forgetQueries();
  useSessionStore.setState({
    ...(isSameMember ? previous : SIGNED_OUT),
    profile,
    tokens,
    qrSecret,
    locked: false,
  });
  await Promise.all([saveAccount({ profile }), saveTokens(tokens)]);
  await saveQrSecret(qrSecret);
}

export async function endSession(): Promise<void> {
  useSessionStore.setState(SIGNED_OUT);
  await Promise.allSettled([
    forgetQueries(),
    AsyncStorage.removeItem(ACCOUNT_KEY),
    dropSecret(TOKENS_KEY),
  ]);
  await dropSecret(SECRET_KEY);
}
