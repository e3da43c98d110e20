import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { AppText, IconButton, Logo, Row, Screen, ScreenScroll, Stack } from '../../../components';
import { makeStyles, SCREEN_MARGIN, TOUCH_TARGET_SIZE } from '../../../theme';
import { AUTH_SCREEN_MARGIN } from '../lib/layout';

/** The frame of the forms that Sign in leads to. `actions` end the form, at the bottom of the screen. */
export function AuthScreen({ title, text, actions, children }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const appBar = (
    <Row style={styles.appBar}>
      <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
      <Row gap={8} justify="center" isFlexible>
        <Logo size={32} />
        <AppText variant="heading">Shiftyard</AppText>
      </Row>
      <View style={styles.backButtonSpacer} />
    </Row>
  );
  return (
    <Screen appBar={appBar} style={styles.screen}>
      <ScreenScroll gap={20} contentContainerStyle={styles.content}>
        <Stack gap={4}>
          <AppText variant="titleLarge" role="heading">
            {title}
          </AppText>
          <AppText isSecondary>{text}</AppText>
        </Stack>
        {children}
        <Stack gap={8} style={styles.actions}>
          {actions}
        </Stack>
      </ScreenScroll>
    </Screen>
  );
}

const useStyles = makeStyles((theme) => ({
  screen: { backgroundColor: theme.colorSurface },
  appBar: { minHeight: 60, paddingHorizontal: SCREEN_MARGIN },
  backButtonSpacer: { width: TOUCH_TARGET_SIZE },
  content: { flexGrow: 1, paddingTop: 16, paddingBottom: 16, paddingHorizontal: AUTH_SCREEN_MARGIN },
  actions: { marginTop: 'auto' },
}));
