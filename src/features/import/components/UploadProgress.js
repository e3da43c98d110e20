import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { AppText, CircularProgress, Stack } from '../../../components';
import { useTheme } from '../../../theme';

/** Shows the sent fraction of the file, and then that the server is working on it. */
export function UploadProgress({ upload: { isDryRun, progress } }) {
  const { colorBorder } = useTheme();
  const isSent = progress === 1;
  const serverTitle = isDryRun ? 'Checking every row…' : 'Importing…';
  return (
    <Stack isFlexible align="center" style={styles.container}>
      <CircularProgress
        value={progress}
        size={132}
        strokeWidth={11}
        trackColor={colorBorder}
        label="File sent"
      >
        {isSent || progress === 0 ? (
          <ActivityIndicator size={36} />
        ) : (
          <AppText variant="title" isTabular>
            {Math.floor(progress * 100)}%
          </AppText>
        )}
      </CircularProgress>
      <AppText variant="title" align="center" aria-live="polite" style={styles.title}>
        {isSent ? serverTitle : 'Sending the file…'}
      </AppText>
      <AppText isSecondary align="center">
        {isDryRun ? 'Nothing is saved yet.' : 'Either every row is saved, or none.'}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', padding: 24 },
  title: { marginTop: 12 },
});
