import { AVATAR_SIDE } from '@center/core';
import { useState, type ReactElement } from 'react';

import { Avatar } from '@components/ui/Avatar';
import { Button } from '@components/ui/Button';
import { Icon } from '@components/ui/Icon';
import { InlineError } from '@components/ui/InlineError';
import { OfflineNotice } from '@components/ui/OfflineNotice';
import { Sheet } from '@components/ui/Sheet';
import { Touchable } from '@components/ui/Touchable';
import { View } from '@components/ui/View';
import { useWording } from '@contexts/Wording';
import { useSetAvatar } from '@hooks/useAvatar';
import { useMe } from '@hooks/useMe';
import { useOnline } from '@hooks/useOnline';
import { usePhotoPicker } from '@hooks/usePhotoPicker';
import { showToast } from '@utils/toast';

import { PhotoSources } from './PhotoSources';

function AvatarSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useWording();
  const { avatar_url } = useMe();
  const online = useOnline();
  const save = useSetAvatar(() => {
    showToast(t('community.avatar.saved'));
    onClose();
  });
  const picker = usePhotoPicker(1, save.mutate, AVATAR_SIDE);

  return (
    <Sheet visible title={t('community.avatar.title')} onClose={onClose}>
      <OfflineNotice />
      <PhotoSources picker={picker} disabled={!online || save.isPending} />
      <InlineError error={save.error} />
      {save.isPending && <Button loading variant="ghost" label={t('community.avatar.saving')} />}
      {save.isError && (
        <Button label={t('common.retry')} onPress={() => save.mutate(save.variables)} />
      )}
      {avatar_url && !save.isPending ? (
        <Button
          variant="danger"
          label={t('community.avatar.remove')}
          disabled={!online}
          onPress={() => save.mutate(null)}
        />
      ) : null}
    </Sheet>
  );
}

/** The member's own avatar, which opens the ways to change it. */
export function AvatarEditor(): ReactElement {
  const { t } = useWording();
  const { display_name, avatar_url } = useMe();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={t('community.avatar.change')} onPress={() => setOpen(true)}>
        <Avatar name={display_name} url={avatar_url} size={64} />
        <View className="bg-brand absolute -bottom-1 -right-1 rounded-full border-2 border-white p-1">
          <Icon name="camera" size={14} color="white" />
        </View>
      </Touchable>
      {isOpen && <AvatarSheet onClose={() => setOpen(false)} />}
    </>
  );
}
