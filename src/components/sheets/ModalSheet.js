import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { BackHandler, Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durations, makeStyles, radius, SCREEN_MARGIN } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { Row, Stack } from '../Stack';
import { useIsSheetCovered } from './SheetProvider';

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
          <AppText variant="caption" isSecondary numberOfLines={3}>
            {subtitle}
          </AppText>
        )}
      </Stack>
      <IconButton icon="close" label="Close" variant="muted" onPress={onClose} />
    </Row>
  );
}

// The library's own background and handle are stops for a screen reader that do nothing.
function SheetBackground({ style }) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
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
  const isVisibleRef = useRef(isVisible);
  const isCovered = useIsSheetCovered(isVisible);
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    isVisibleRef.current = isVisible;
    Keyboard.dismiss();
    if (!isVisible) {
      sheetRef.current.dismiss();
      return undefined;
    }
    sheetRef.current.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isVisible]);

  // The library leaves a sheet on the screen if its owner unmounts before the opening animation starts.
  useLayoutEffect(() => {
    const sheet = sheetRef.current;
    return () => sheet.dismiss();
  }, []);

  // The library ignores `dismiss` until the sheet is measured, and then opens it.
  function handleIndexChange(index) {
    if (index >= 0 && !isVisibleRef.current) sheetRef.current?.dismiss();
  }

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
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onChange={handleIndexChange}
      onDismiss={onDismissed}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={headerProps.title}
          aria-hidden={isCovered}
          onAccessibilityEscape={onClose}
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
    return () => {
      latestRef.current = null;
    };
  });
  if (!presentation.isMounted) return null;

  // A sheet that reopens while it is still closing is a new presentation; the old one's end is ignored.
  function handleDismissed() {
    if (latestRef.current?.count !== presentation.count) return;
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
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: radius.full,
    backgroundColor: theme.colorBorderStrong,
    opacity: 0.5,
  },
  content: { gap: 16, paddingHorizontal: SCREEN_MARGIN },
}));
