import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { AppText, IconButton } from '../../../components';
import { makeStyles, radius, useTheme } from '../../../theme';

const MAX_SHOWN_COUNT = 99;

export function NotificationBell({ home }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const theme = useTheme();
  const unreadCount = home?.notifications?.unreadCount ?? 0;
  return (
    <IconButton
      icon="notifications-outline"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      onPress={() => navigation.navigate('Notifications')}
    >
      {unreadCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="captionSmall" weight={700} color={theme.colorOnPrimary} maxFontSizeMultiplier={1}>
            {unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount}
          </AppText>
        </View>
      )}
    </IconButton>
  );
}

const useStyles = makeStyles((theme) => ({
  badge: {
    position: 'absolute',
    top: -5,
    right: -5,
    minWidth: 22,
    height: 22,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: theme.colorBackground,
    backgroundColor: theme.colorPrimary,
  },
}));
