import { CameraView, type BarcodeSettings, type CameraType } from 'expo-camera';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@components/ui/Button';
import { Icon } from '@components/ui/Icon';
import { IconButton } from '@components/ui/IconButton';
import { Text } from '@components/ui/Text';
import { View } from '@components/ui/View';
import { useWording } from '@contexts/Wording';
import { useDoorCamera } from '@hooks/useDoorCamera';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

const CORNERS = [
  'left-0 top-0 rounded-tl-3xl border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-3xl border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-3xl border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-3xl border-b-4 border-r-4',
];

export function Viewfinder({ onScan }: { onScan: (payload: string) => void }): ReactElement {
  const { t } = useWording();
  const { state, turnOn, reportFailure } = useDoorCamera();
  const [facing, setFacing] = useState<CameraType>('front');

  return (
    <View className="min-h-56 flex-1 items-center justify-center gap-4 overflow-hidden rounded-3xl bg-black p-4">
      {state === 'on' ? (
        <>
          <CameraView
            style={StyleSheet.absoluteFill}
            facing={facing}
            barcodeScannerSettings={QR_ONLY}
            onBarcodeScanned={({ data }) => onScan(data)}
            onMountError={reportFailure}
          />
          <View className="aspect-square h-3/4 max-h-80 max-w-full">
            {CORNERS.map((corner) => (
              <View key={corner} className={`border-brand-glow absolute h-14 w-14 ${corner}`} />
            ))}
          </View>
          <View className="absolute bottom-3 right-3">
            <IconButton
              icon="camera-reverse"
              label={t('door.switchCamera')}
              onPress={() => setFacing(facing === 'front' ? 'back' : 'front')}
            />
          </View>
        </>
      ) : (
        <>
          <Icon name="qr-code" size={72} color="brand-glow" />
          <Text color="white" className="max-w-sm text-center">
            {t(state === 'blocked' ? 'door.cameraBlocked' : 'door.scannerReady')}
          </Text>
          <Button
            variant="secondary"
            icon="camera"
            label={t('door.useCamera')}
            loading={state === 'starting'}
            onPress={turnOn}
          />
        </>
      )}
    </View>
  );
}
