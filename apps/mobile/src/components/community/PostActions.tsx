import type { Post } from '@center/core/contracts';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@components/ui/ConfirmDialog';
import type { IconName } from '@components/ui/Icon';
import { IconButton } from '@components/ui/IconButton';
import { View } from '@components/ui/View';
import { useWording } from '@contexts/Wording';
import { useMe } from '@hooks/useMe';
import { useOnline } from '@hooks/useOnline';
import { useDeletePost } from '@hooks/usePosts';
import { showToast } from '@utils/toast';

import { DecisionDialog } from './DecisionDialog';
import { ReportSheet } from './ReportSheet';

type Action = 'delete' | 'report' | 'hide' | 'restore';

const ICONS: Record<Action, IconName> = {
  delete: 'trash-outline',
  report: 'flag-outline',
  hide: 'eye-off-outline',
  restore: 'eye-outline',
};

function DeleteDialog({ id, onClose }: { id: string; onClose: () => void }): ReactElement {
  const { t } = useWording();
  const navigation = useNavigation();
  const remove = useDeletePost(id, () => {
    showToast(t('community.deleted'));
    onClose();
    navigation.goBack();
  });
  return (
    <ConfirmDialog
      visible
      destructive
      title={t('community.deleteQuestion')}
      message={t('community.deleteEffect')}
      confirmLabel={t('common.delete')}
      loading={remove.isPending}
      error={remove.error}
      onConfirm={() => remove.mutate()}
      onClose={onClose}
    />
  );
}

/** Authors delete, staff hide and restore, and everybody else reports. */
export function PostActions({ post }: { post: Post }): ReactElement {
  const { t } = useWording();
  const me = useMe();
  const online = useOnline();
  const [open, setOpen] = useState<Action>();
  const dialog = { id: post.id, onClose: () => setOpen(undefined) };

  const actions: Action[] = [];
  if (me.role === 'staff') actions.push(post.hidden ? 'restore' : 'hide');
  if (post.profile_id === me.id) actions.push('delete');
  if (actions.length === 0) actions.push('report');

  return (
    <View className="-mr-2 flex-row">
      {actions.map((action) => (
        <IconButton
          key={action}
          icon={ICONS[action]}
          variant="onBrand"
          label={t(`community.action.${action}`)}
          disabled={!online}
          onPress={() => setOpen(action)}
        />
      ))}
      {open === 'delete' && <DeleteDialog {...dialog} />}
      {open === 'report' && <ReportSheet {...dialog} />}
      {(open === 'hide' || open === 'restore') && <DecisionDialog {...dialog} decision={open} />}
    </View>
  );
}
