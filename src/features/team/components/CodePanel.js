import { StyleSheet } from 'react-native';

import { ActionButton, AppText, InsetPanel, showErrorToast } from '../../../components';
import { formatDate, formatTime, toLocalDate } from '../../../lib/dates';
import { useServices, useSession, useToday } from '../../../runtime';
import { formatCode } from '../../auth';

/** A code to pass on, its expiry, and a button that shares `shareText`. */
export function CodePanel({ code, expiresAt, shareText }) {
  const { sharing } = useServices();
  const { timeZone } = useSession();
  const expiryDate = formatDate(toLocalDate(expiresAt, timeZone), useToday());
  return (
    <>
      <InsetPanel style={styles.panel}>
        <AppText
          variant="titleLarge"
          align="center"
          selectable
          maxFontSizeMultiplier={1.2}
          style={styles.code}
        >
          {formatCode(code)}
        </AppText>
        <AppText variant="caption" align="center" isSecondary>
          Works once, until {expiryDate}, {formatTime(expiresAt, timeZone)}
        </AppText>
      </InsetPanel>
      <ActionButton
        label="Share"
        icon="share-social"
        onPress={() => sharing.shareText(shareText).catch(showErrorToast)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 6, paddingVertical: 24 },
  code: { letterSpacing: 5 },
});
