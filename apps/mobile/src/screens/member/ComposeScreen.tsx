import { MAX_POST_LENGTH, MAX_POST_PHOTOS } from '@center/core';
import { postTextInput } from '@center/core/contracts/community';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { DraftPhotos } from '@components/community/DraftPhotos';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { DetailHeader } from '@components/ui/DetailHeader';
import { DiscardGuard } from '@components/ui/DiscardGuard';
import { FormField } from '@components/ui/FormField';
import { InlineError } from '@components/ui/InlineError';
import { OfflineNotice } from '@components/ui/OfflineNotice';
import { Screen } from '@components/ui/Screen';
import { useWording } from '@contexts/Wording';
import { useOnline } from '@hooks/useOnline';
import { usePhotoPicker } from '@hooks/usePhotoPicker';
import { usePublishPost } from '@hooks/usePublishPost';
import { navigate } from '@routes/navigation';
import { showToast } from '@utils/toast';

export function ComposeScreen(): ReactElement {
  const { t } = useWording();
  const online = useOnline();
  const publish = usePublishPost();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(postTextInput),
    defaultValues: { text: '' },
    mode: 'onChange',
  });
  const [photos, setPhotos] = useState<string[]>([]);
  const picker = usePhotoPicker(MAX_POST_PHOTOS - photos.length, (uri) =>
    setPhotos((earlier) => [...earlier, uri]),
  );
  const length = [...useWatch({ control, name: 'text' }).trim()].length;
  const hasContent = length > 0 || photos.length > 0;

  // After the render that lifts the guard.
  useEffect(() => {
    if (!publish.isSuccess) return;
    showToast(t('community.compose.published'));
    navigate('Community');
  }, [publish.isSuccess, t]);

  return (
    <Screen
      header={
        <DetailHeader
          title={t('community.compose.title')}
          subtitle={t('community.compose.length', { length, max: MAX_POST_LENGTH })}
        />
      }
      footer={
        <>
          <OfflineNotice message={t('community.compose.offline')} />
          {online && <InlineError error={publish.error} />}
          <Button
            testID="publish"
            label={t(publish.isError ? 'common.retry' : 'community.compose.publish')}
            loading={publish.isPending || picker.isPreparing}
            disabled={!online || !hasContent}
            onPress={handleSubmit(({ text }) => publish.mutate({ text, photos }))}
          />
        </>
      }
    >
      <Card>
        <FormField
          control={control}
          name="text"
          multiline
          testID="post-text"
          label={t('community.compose.field')}
          hint={t('community.compose.audience')}
          readOnly={publish.isPending}
        />
      </Card>
      <DraftPhotos
        photos={photos}
        onChange={setPhotos}
        picker={picker}
        disabled={publish.isPending}
      />
      <DiscardGuard when={hasContent && !publish.isSuccess} />
    </Screen>
  );
}
