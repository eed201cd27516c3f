import type { PostComment } from '@center/core/contracts';
import { memo, useState, type ReactElement } from 'react';

import { Card } from '@components/ui/Card';
import { ConfirmDialog } from '@components/ui/ConfirmDialog';
import { IconButton } from '@components/ui/IconButton';
import { Text } from '@components/ui/Text';
import { useWording } from '@contexts/Wording';
import { useDeleteComment } from '@hooks/useComments';
import { useMe } from '@hooks/useMe';

import { Byline } from './Byline';

function DeleteDialog({ id, onClose }: { id: string; onClose: () => void }): ReactElement {
  const { t } = useWording();
  const remove = useDeleteComment(id, onClose);
  return (
    <ConfirmDialog
      visible
      destructive
      title={t('community.comments.deleteQuestion')}
      confirmLabel={t('common.delete')}
      loading={remove.isPending}
      error={remove.error}
      onConfirm={() => remove.mutate()}
      onClose={onClose}
    />
  );
}

export const CommentRow = memo(function CommentRow({
  comment,
}: {
  comment: PostComment;
}): ReactElement {
  const { t } = useWording();
  const me = useMe();
  const [isAsking, setAsking] = useState(false);
  const mayDelete = comment.profile_id === me.id || me.role === 'staff';

  return (
    <Card testID="comment">
      <Byline
        of={comment}
        trailing={
          mayDelete && (
            <IconButton
              icon="trash-outline"
              variant="plain"
              label={t('community.comments.delete')}
              onPress={() => setAsking(true)}
            />
          )
        }
      />
      <Text selectable>{comment.text}</Text>
      {isAsking && <DeleteDialog id={comment.id} onClose={() => setAsking(false)} />}
    </Card>
  );
});
