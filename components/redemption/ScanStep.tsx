import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScreenStatusBar } from '@/components/navigation/ScreenStatusBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { ListScreen, Screen } from '@/components/ui/Screen';
import { SubmitStatus } from '@/components/ui/SubmitStatus';
import { SCRIM, THEMES, WHITE } from '@/constants/tokens';
import { useServices } from '@/contexts/RuntimeContext';
import type { StepProps } from '@/hooks/redemption/steps';
import type { CameraPermission } from '@/hooks/redemption/useCameraPermission';
import { usePreview } from '@/hooks/redemption/usePreview';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { Viewfinder } from './Viewfinder';

/** Tells a present token from the other QR codes at a counter, such as a Pix code or a link. */
const TOKEN_PATTERN = /^[\w-]{22,64}$/;
const BACKGROUND_COLOR = THEMES.dark.background;

interface ScanStepProps extends StepProps {
  permission: CameraPermission;
  isTorchOn: boolean;
  onToggleTorch(): void;
}

export function ScanStep({
  permission,
  isTorchOn,
  onToggleTorch,
  onStepChange,
}: ScanStepProps): ReactElement {
  const { t } = useTranslation();
  const { camera, haptics } = useServices();
  const isOnline = useIsOnline();
  const isScreenActive = useIsScreenActive();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [hint, setHint] = useState<'hint' | 'notAVoucher'>('hint');
  const preview = usePreview(onStepChange, (error) => onStepChange({ name: 'refusal', error }));
  // The camera reports one QR code many times. Every preview ends this step, which resets the lock.
  const hasScanned = useRef(false);

  function handleScan(content: string): void {
    if (hasScanned.current || !isOnline) return;
    if (!TOKEN_PATTERN.test(content)) return setHint('notAVoucher');
    hasScanned.current = true;
    haptics.signalSelection();
    void preview.submit({ token: content });
  }

  const headerProps = { title: t('validate.title'), navigation: 'close' } as const;
  const footer = (
    <>
      <SubmitStatus errorMessage={undefined} />
      <Button
        icon="keypad-outline"
        label={t('validate.scanner.enterCode')}
        onPress={() => onStepChange({ name: 'code' })}
      />
    </>
  );

  if (permission === 'denied' || hasCameraFailed) {
    const cause = permission === 'denied' ? 'denied' : 'failed';
    const actions = {
      denied: { label: t('validate.scanner.openSettings'), onPress: camera.openSettings },
      failed: { label: t('common.retry'), onPress: () => setHasCameraFailed(false) },
    };
    return (
      <Screen header={<Header {...headerProps} />} footer={footer}>
        <EmptyState
          icon="camera-outline"
          title={t(`validate.scanner.${cause}Title`)}
          message={t(`validate.scanner.${cause}Message`)}
          action={{ ...actions[cause], variant: 'secondary' }}
        />
      </Screen>
    );
  }

  return (
    <View className="flex-1" style={{ backgroundColor: BACKGROUND_COLOR }}>
      <ScreenStatusBar backgroundColor={BACKGROUND_COLOR} />
      {permission === 'granted' && isScreenActive && (
        <camera.Scanner isTorchOn={isTorchOn} onScan={handleScan} onError={() => setHasCameraFailed(true)} />
      )}
      <LinearGradient
        colors={[SCRIM, SCRIM, 'transparent', 'transparent', SCRIM]}
        locations={[0, 0.14, 0.3, 0.7, 1]}
        style={StyleSheet.absoluteFill}
      />
      <ListScreen
        backgroundColor="transparent"
        header={<Header {...headerProps} customColor={WHITE} />}
        footer={footer}
      >
        <Viewfinder
          message={t(`validate.scanner.${preview.isSubmitting ? 'checking' : hint}`)}
          isBusy={preview.isSubmitting}
          isTorchOn={isTorchOn}
          onToggleTorch={onToggleTorch}
        />
      </ListScreen>
    </View>
  );
}
