import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import { BackHandler, Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durations, makeStyles, radius, SCREEN_MARGIN } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { Row, Stack } from '../Stack';

const MAX_HEIGHT_FRACTION = 0.9;
const ANIMATION = { duration: durations.slide };

/** True inside a sheet, where a text input must tell the sheet about the keyboard. */
export const IsInSheetContext = createContext(false);

function SheetHeader({ icon, tone = 'primary', leading, title, subtitle, onClose }) {
  return (
    <Row>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} size={48} />)}
      <Stack gap={0} isFlexible>
        <AppText variant="title" role="heading" numberOfLines={3}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" isSecondary>
            {subtitle}
          </AppText>
        )}
      </Stack>
      <IconButton icon="close" label="Close" variant="muted" onPress={onClose} />
    </Row>
  );
}

function PresentedSheet({
  isVisible,
  onClose,
  onDismissed,
  canSwipeToClose = true,
  children,
  ...headerProps
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const sheetRef = useRef(null);
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    if (!isVisible) {
      sheetRef.current.dismiss();
      return undefined;
    }
    sheetRef.current.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isVisible]);

  const renderBackdrop = (props) => (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      pressBehavior="none"
      accessible={false}
      style={[props.style, styles.backdrop]}
    >
      <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
    </BottomSheetBackdrop>
  );

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      enablePanDownToClose={canSwipeToClose}
      maxDynamicContentSize={maxHeight}
      topInset={insets.top}
      animationConfigs={ANIMATION}
      backdropComponent={renderBackdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={onDismissed}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={headerProps.title}
          style={[styles.content, { paddingBottom: 16 + insets.bottom }]}
        >
          <IsInSheetContext value>
            <SheetHeader {...headerProps} onClose={onClose} />
            {children}
          </IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/**
 * Replaces every dialog. The parent owns `isVisible`, and `onClose` asks it to hide the sheet. The
 * header takes `icon` and `tone` (or a `leading` element), `title` and `subtitle`. `children` are
 * mounted only while the sheet is open, outside their screen's React context.
 */
export function ModalSheet({ isVisible, onClose, ...props }) {
  const [presentation, setPresentation] = useState({ count: 0, isMounted: isVisible, wasVisible: isVisible });
  if (isVisible !== presentation.wasVisible) {
    setPresentation({
      count: presentation.count + Number(isVisible),
      isMounted: presentation.isMounted || isVisible,
      wasVisible: isVisible,
    });
  }
  const latestRef = useRef(null);
  useEffect(() => {
    latestRef.current = { count: presentation.count, isVisible, onClose };
  });
  if (!presentation.isMounted) return null;

  // A sheet that reopens while it is still closing is a new presentation; the old one's end is ignored.
  function handleDismissed() {
    if (latestRef.current.count !== presentation.count) return;
    setPresentation((current) => ({ ...current, isMounted: false }));
    if (latestRef.current.isVisible) latestRef.current.onClose();
  }

  return (
    <PresentedSheet
      key={presentation.count}
      isVisible={isVisible}
      onClose={onClose}
      onDismissed={handleDismissed}
      {...props}
    />
  );
}

const useStyles = makeStyles((theme) => ({
  backdrop: { backgroundColor: theme.colorScrim },
  background: {
    backgroundColor: theme.colorSurface,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  handle: { width: 40, height: 4, backgroundColor: theme.colorBorderStrong, opacity: 0.5 },
  content: { gap: 16, paddingHorizontal: SCREEN_MARGIN },
}));
