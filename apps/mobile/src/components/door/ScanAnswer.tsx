import type { ReactElement } from 'react';

import { Avatar } from '@components/ui/Avatar';
import { Icon, type IconName } from '@components/ui/Icon';
import { Text } from '@components/ui/Text';
import { View } from '@components/ui/View';
import { colors, type Tone } from '@constants/theme';
import { useWording } from '@contexts/Wording';
import type { ScanOutcome } from '@hooks/useDoorScans';

const LOOKS: Record<ScanOutcome['result'], { tone: Tone; icon: IconName }> = {
  granted: { tone: 'success', icon: 'checkmark-circle' },
  denied: { tone: 'danger', icon: 'close-circle' },
  unreachable: { tone: 'warning', icon: 'cloud-offline' },
  revoked: { tone: 'warning', icon: 'key' },
};

const HEADLINE = { fontSize: 44, lineHeight: 52 };

/** Fills the screen, to be read from the reception desk. */
export function ScanAnswer({ outcome }: { outcome: ScanOutcome }): ReactElement {
  const { t } = useWording();
  const { tone, icon } = LOOKS[outcome.result];
  const member = 'member' in outcome ? outcome.member : null;
  const reason = 'reason' in outcome ? outcome.reason : outcome.result;

  return (
    <View
      testID={`door-${outcome.result}`}
      role="alert"
      aria-live="assertive"
      className="absolute inset-0 items-center justify-center gap-4 p-6"
      style={{ backgroundColor: colors[tone] }}
    >
      <Icon name={icon} size={member ? 96 : 160} color="white" />
      <Text variant="display" color="white" style={HEADLINE} className="text-center">
        {t(`door.result.${outcome.result}`)}
      </Text>
      {member && (
        <>
          <View className="rounded-full border-4 border-white">
            <Avatar name={member.display_name} url={member.avatar_url} size={168} />
          </View>
          <Text variant="display" color="white" className="max-w-full text-center">
            {member.display_name ?? t('common.member')}
          </Text>
        </>
      )}
      {reason && (
        <Text
          variant="title"
          weight="regular"
          color="white"
          className="w-full max-w-xl text-center"
        >
          {t(`door.reason.${reason}`)}
        </Text>
      )}
    </View>
  );
}
