import {
  BottomSheetBackdrop,
  BottomSheetHandle,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetHandleProps,
} from '@gorhom/bottom-sheet';
import {NavigationContainerRefContext} from '@react-navigation/native';
import {useContext, useEffect, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {PAGE_MARGIN} from '../../constants/theme';
import {useBackPress} from '../../hooks/app/useBackPress';
import {useTheme} from '../../hooks/app/useTheme';
import {AppText} from '../AppText';
import {ThemeScope} from '../ThemeScope';
import {SheetBackground} from './SheetBackground';
import {SheetHostContext} from './SheetHost';
import {useSheetStyles} from './useSheetStyles';

const MAX_HEIGHT_RATIO = 0.85;
// With the 4 pt indicator, the handle is a 44 pt touch target.
const HANDLE_STYLE = {paddingTop: 16, paddingBottom: 24};

const styles = StyleSheet.create({
  container: {position: 'absolute', inset: 0, pointerEvents: 'box-none'},
});

/** VoiceOver skips only the siblings of a modal view, and this is the navigator's sibling. */
function SheetContainer({children}: {children?: ReactNode}): ReactNode {
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  const {t} = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel={t('actions.close')}
    />
  );
}

/** A screen reader cannot drag the handle, so it is hidden from one. */
function SheetHandle(props: BottomSheetHandleProps): ReactNode {
  return (
    <View aria-hidden>
      <BottomSheetHandle {...props} />
    </View>
  );
}

interface SheetProps {
  isOpen: boolean;
  title: string;
  /** Called on a swipe down, a press on the backdrop, Android back and a change of screen. */
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet for choices and confirmations. Text fields belong on a FormScreen. */
export function Sheet({
  isOpen,
  title,
  onClose,
  children,
}: SheetProps): ReactNode {
  const {scheme} = useTheme();
  const sheetStyles = useSheetStyles();
  const {height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const registerOpenSheet = useContext(SheetHostContext);
  // Undefined on the lock screen, which is outside the navigator.
  const navigation = useContext(NavigationContainerRefContext);
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      modalRef.current?.present();
    } else if (isPresentedRef.current) {
      modalRef.current?.dismiss();
    }
    isPresentedRef.current = isOpen;
  }, [isOpen]);

  useEffect(
    () => (isOpen ? registerOpenSheet?.() : undefined),
    [isOpen, registerOpenSheet],
  );

  // A pressed notification can open another screen beneath the sheet.
  useEffect(
    () => (isOpen ? navigation?.addListener('state', onClose) : undefined),
    [isOpen, navigation, onClose],
  );

  useBackPress(onClose, isOpen);

  function handleDismiss(): void {
    // dismiss() on a modal that dismissed itself would block its next present().
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      onDismiss={handleDismiss}
      enableContentPanningGesture={false}
      stackBehavior="push"
      maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      handleStyle={HANDLE_STYLE}
      {...sheetStyles}>
      <BottomSheetScrollView>
        <ThemeScope
          scheme={scheme}
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="gap-3 px-5"
          style={{paddingBottom: insets.bottom + PAGE_MARGIN}}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          {children}
        </ThemeScope>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
