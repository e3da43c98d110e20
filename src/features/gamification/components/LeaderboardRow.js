import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, InitialsAvatar, ListRow } from '../../../components';
import { formatNumber } from '../../../lib/numbers';

/** Where a leaderboard row's name starts. */
export const LEADERBOARD_TEXT_INSET = 100;

/** `onPress(memberId)` is optional. An entry without points shows no rank. */
export const LeaderboardRow = memo(function LeaderboardRow({ entry, name, isOwn, style, onPress }) {
  const tone = isOwn ? 'primary' : undefined;
  return (
    <ListRow
      title={isOwn ? 'You' : name}
      titleTone={tone}
      leading={
        <>
          <AppText variant="label" isSecondary tone={tone} align="center" isTabular style={styles.rank}>
            {entry.points > 0 ? entry.rank : '–'}
          </AppText>
          <InitialsAvatar id={entry.memberId} name={name} size={36} />
        </>
      }
      trailing={
        <AppText variant="bodyStrong" tone={tone} isTabular>
          {formatNumber(entry.points)}
        </AppText>
      }
      style={style}
      onPress={onPress && (() => onPress(entry.memberId))}
    />
  );
});

const styles = StyleSheet.create({ rank: { minWidth: 24 } });
