import { View } from 'react-native';

import { makeStyles, radius } from '../theme';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** Only the graphic. The row around it is the control. */
export function ToggleSwitch({ isOn }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={styles.thumb}>{isOn && <Icon name="checkmark" size={16} style={styles.check} />}</View>
    </View>
  );
}

/** A `ListRow` that toggles as a whole. */
export function ToggleRow({ isOn, onChange, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<ToggleSwitch isOn={isOn} />}
      {...rowProps}
    />
  );
}

const useStyles = makeStyles((theme) => ({
  track: {
    width: 52,
    height: 32,
    padding: 3,
    borderRadius: radius.full,
    backgroundColor: theme.colorBorderStrong,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: theme.tones.primary.graphic },
  thumb: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: theme.colorWhite,
  },
  check: { color: theme.colorOnPrimary },
}));
