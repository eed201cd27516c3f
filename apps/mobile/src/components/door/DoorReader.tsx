import { StatusBar } from 'expo-status-bar';
import { useCallback, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LanguagePicker } from '@components/language/LanguagePicker';
import { Banner } from '@components/ui/Banner';
import { BrandMark } from '@components/ui/BrandMark';
import { IconButton } from '@components/ui/IconButton';
import { Text } from '@components/ui/Text';
import { View } from '@components/ui/View';
import { columns } from '@constants/theme';
import { useWording } from '@contexts/Wording';
import { stayAwake } from '@gateways/stayAwake';
import { useCenter } from '@hooks/useCenter';
import { useDoorTrouble, type Pairing } from '@hooks/useDoorPairing';
import { useDoorScans } from '@hooks/useDoorScans';
import { useUnattendedUpdate } from '@hooks/useUpdate';
import { useWhileShown } from '@hooks/useWhileShown';

import { ScanAnswer } from './ScanAnswer';
import { UnpairDialog } from './UnpairDialog';
import { UsbScanner } from './UsbScanner';
import { Viewfinder } from './Viewfinder';

export function DoorReader({ pairing }: { pairing: Pairing }): ReactElement {
  const { t } = useWording();
  const { name } = useCenter();
  const { top, bottom } = useSafeAreaInsets();
  const trouble = useDoorTrouble(pairing);
  const { scan, isChecking, outcome } = useDoorScans(pairing);
  const [isUnpairing, setUnpairing] = useState(false);
  const stopUnpairing = useCallback(() => setUnpairing(false), []);
  useWhileShown(stayAwake);
  useUnattendedUpdate(!isChecking && !outcome);

  return (
    <View
      testID="door-reader"
      className="bg-ink flex-1"
      style={{ paddingTop: top, paddingBottom: bottom }}
    >
      <StatusBar style="light" />
      {/* Both want the keyboard. */}
      {isUnpairing ? (
        <UnpairDialog pairing={pairing} isRevoked={trouble === 'revoked'} onClose={stopUnpairing} />
      ) : (
        <UsbScanner onScan={scan} />
      )}
      <ScrollView contentContainerClassName={`${columns.wide} grow gap-4 p-4`}>
        <View className="flex-row items-center gap-3">
          <BrandMark size={44} />
          <View className="flex-1">
            <Text variant="strong" color="white">
              {name}
            </Text>
            <Text variant="small" color="line">
              {t('door.name', { door: pairing.doorId })}
            </Text>
          </View>
          <IconButton
            icon="unlink"
            variant="onBrand"
            label={t('door.unpair.action')}
            onPress={() => setUnpairing(true)}
          />
        </View>
        {trouble && (
          <Banner testID="door-trouble" tone="danger" message={t(`door.reason.${trouble}`)} />
        )}
        <Text role="heading" variant="display" color="white" className="text-center">
          {t(isChecking ? 'door.checking' : 'door.showCode')}
        </Text>
        <Viewfinder onScan={scan} />
        <View className="mx-auto w-full max-w-sm">
          <LanguagePicker />
        </View>
      </ScrollView>
      {outcome && <ScanAnswer outcome={outcome} />}
    </View>
  );
}
