import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { use, useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII } from '@/constants/tokens';
import { MembershipContext } from '@/contexts/MembershipContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useColors } from '@/hooks/useColors';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface SheetProps {
  title: string;
  onClose(): void;
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});

/** Keeps VoiceOver in the sheet. A modal view hides only its siblings, and this one's is the navigator. */
function ModalContainer({ children }: PropsWithChildren): ReactElement {
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

/**
 * A bottom sheet, open for as long as it is mounted. Its children render outside the navigator, so
 * call `useQuery` in the component that renders the sheet. It is not for text fields.
 */
export function Sheet({ title, onClose, children }: PropsWithChildren<SheetProps>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const membership = use(MembershipContext);
  const sheetRef = useRef<BottomSheetModal>(null);
  useBackHandler(onClose);
  useAnnouncement(title);

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.present();
  }, []);

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      // An unmounted sheet reports its dismissal after sliding out, which would close the next one.
      onDismiss={() => sheetRef.current && onClose()}
      // The sheet has no background below its content.
      enableOverDrag={false}
      containerComponent={ModalContainer}
      topInset={insets.top + 24}
      backdropComponent={Backdrop}
      handleComponent={null}
      backgroundComponent={null}
    >
      <BottomSheetScrollView
        style={{
          backgroundColor: colors.background,
          borderTopLeftRadius: RADII.ticket,
          borderTopRightRadius: RADII.ticket,
        }}
      >
        <MembershipContext value={membership}>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            className="gap-4 px-5 pt-2"
            style={{ paddingBottom: insets.bottom + 20 }}
          >
            <View className="-mb-3 h-1 w-10 self-center rounded-full bg-divider" />
            <View className="-mb-2 -mr-2.5 flex-row items-center">
              <AppText role="heading" size="lg" weight="semibold" className="flex-1 py-2">
                {title}
              </AppText>
              <IconButton name="close" label={t('common.close')} onPress={onClose} />
            </View>
            {children}
          </View>
        </MembershipContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
