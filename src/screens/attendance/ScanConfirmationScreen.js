import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton, ScreenScroll, SectionSlot } from '../../components';
import { ScanDetails, ScanHeadline } from '../../features/attendance';
import { SCREEN_MARGIN, useTheme } from '../../theme';

export function ScanConfirmationScreen({ navigation, route }) {
  const { event } = route.params;
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const tone = event.isPendingSync ? 'info' : 'success';
  return (
    <LinearGradient
      colors={[theme.tones[tone].soft, theme.colorBackground]}
      locations={[0, 0.6]}
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <ScreenScroll contentContainerStyle={styles.content}>
        <ScanHeadline event={event} tone={tone} />
        <ScanDetails event={event} />
        {event.type === 'in' && !event.isPendingSync && <SectionSlot name="scanConfirmation" event={event} />}
      </ScreenScroll>
      <View style={styles.footer}>
        <ActionButton label="Done" onPress={() => navigation.goBack()} />
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', paddingTop: 16, paddingBottom: 12 },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
});
