import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';

import { Banner } from '@components/ui/Banner';
import { Button } from '@components/ui/Button';
import { ConfirmDialog } from '@components/ui/ConfirmDialog';
import { InlineError } from '@components/ui/InlineError';
import { QueryView } from '@components/ui/QueryView';
import { Sheet } from '@components/ui/Sheet';
import { Skeleton } from '@components/ui/Skeleton';
import { Text } from '@components/ui/Text';
import { useWording } from '@contexts/Wording';
import { useCalendarFeed, useChangeCalendarFeed } from '@hooks/useCalendarFeed';
import { useOnline } from '@hooks/useOnline';

function NoLink(): ReactElement {
  const { t } = useWording();
  const change = useChangeCalendarFeed();
  return (
    <>
      <InlineError error={change.error} />
      <Button
        icon="link"
        label={t('booking.feed.create')}
        loading={change.isPending}
        disabled={!useOnline()}
        onPress={() => change.mutate('create')}
      />
    </>
  );
}

function MyLink({ url }: { url: string }): ReactElement {
  const { t } = useWording();
  const online = useOnline();
  const change = useChangeCalendarFeed();
  const [copied, setCopied] = useState(false);
  const [cannotOpen, setCannotOpen] = useState(false);
  const [revoking, setRevoking] = useState(false);

  // webcal: subscribes, where https: would import today's bookings once.
  const subscribe = (): void =>
    void Linking.openURL(url.replace(/^https?:/, 'webcal:')).catch(() => setCannotOpen(true));

  return (
    <>
      <Text
        selectable
        variant="small"
        color="ink"
        testID="calendar-link"
        className="bg-neutral-soft rounded-2xl p-3"
      >
        {url}
      </Text>
      <Text variant="caption">{t('booking.feed.private')}</Text>
      {cannotOpen && <Banner message={t('booking.feed.cannotOpen')} />}
      <Button icon="calendar" label={t('booking.feed.open')} onPress={subscribe} />
      <Button
        variant="secondary"
        icon={copied ? 'checkmark' : 'copy'}
        label={t(copied ? 'booking.feed.copied' : 'booking.feed.copy')}
        onPress={() => void setStringAsync(url).then(setCopied)}
      />
      <Button
        variant="danger"
        label={t('booking.feed.revoke')}
        disabled={!online}
        onPress={() => setRevoking(true)}
      />
      <ConfirmDialog
        destructive
        visible={revoking}
        title={t('booking.feed.revokeTitle')}
        message={t('booking.feed.revokeHint')}
        confirmLabel={t('booking.feed.revoke')}
        loading={change.isPending}
        error={change.error}
        onConfirm={() => change.mutate('revoke')}
        onClose={() => setRevoking(false)}
      />
    </>
  );
}

export function CalendarFeedSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useWording();
  const feed = useCalendarFeed();
  return (
    <Sheet visible title={t('booking.feed.title')} onClose={onClose}>
      <Text color="muted">{t('booking.feed.about')}</Text>
      <QueryView query={feed} skeleton={<Skeleton className="h-[52px] rounded-2xl" />}>
        {({ url }) => (url ? <MyLink url={url} /> : <NoLink />)}
      </QueryView>
    </Sheet>
  );
}
