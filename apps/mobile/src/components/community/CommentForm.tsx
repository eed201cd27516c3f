import { commentInput } from '@center/core/contracts/community';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { DiscardGuard } from '@components/ui/DiscardGuard';
import { FormField } from '@components/ui/FormField';
import { IconButton } from '@components/ui/IconButton';
import { InlineError } from '@components/ui/InlineError';
import { OfflineNotice } from '@components/ui/OfflineNotice';
import { View } from '@components/ui/View';
import { useWording } from '@contexts/Wording';
import { useAddComment } from '@hooks/useComments';
import { useOnline } from '@hooks/useOnline';
import { showToast } from '@utils/toast';

export function CommentForm({ postId }: { postId: string }): ReactElement {
  const { t } = useWording();
  const online = useOnline();
  const add = useAddComment(postId);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(commentInput),
    defaultValues: { text: '' },
  });
  const hasText = useWatch({ control, name: 'text' }).trim() !== '';
  const canSend = hasText && online && !add.isPending;

  const send = handleSubmit(({ text }) =>
    add.mutate(text, {
      onSuccess() {
        reset();
        showToast(t('community.comments.sent'));
      },
    }),
  );

  return (
    <>
      <OfflineNotice />
      {online && <InlineError error={add.error} />}
      <View className="flex-row items-start gap-2">
        <FormField
          control={control}
          name="text"
          label={t('community.comments.field')}
          readOnly={add.isPending}
          enterKeyHint="send"
          onSubmitEditing={canSend ? () => void send() : undefined}
          className="flex-1"
        />
        <View className="pt-7">
          <IconButton
            icon="send"
            variant="filled"
            label={t('community.comments.send')}
            disabled={!canSend}
            onPress={() => void send()}
          />
        </View>
      </View>
      <DiscardGuard when={hasText} />
    </>
  );
}
