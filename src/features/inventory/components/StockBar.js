import { View } from 'react-native';

import { LinearProgress } from '../../../components';
import { makeStyles } from '../../../theme';
import { getStockBadge } from '../lib/labels';

const MINIMUM_POSITION = 0.25;

/** The marker is the material's minimum. Without a minimum, any stock fills the bar. */
export function StockBar({ material }) {
  const styles = useStyles();
  const minQuantity = Number(material.minQuantity);
  return (
    <View aria-hidden style={styles.bar}>
      <LinearProgress
        value={(Number(material.quantity) / minQuantity) * MINIMUM_POSITION}
        tone={getStockBadge(material)?.tone ?? 'success'}
      />
      {minQuantity > 0 && <View style={styles.marker} />}
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  bar: { flex: 1, height: 12, justifyContent: 'center' },
  marker: {
    position: 'absolute',
    left: `${MINIMUM_POSITION * 100}%`,
    width: 6,
    height: 12,
    marginLeft: -2,
    borderLeftWidth: 2,
    borderRightWidth: 2,
    borderColor: theme.colorSurface,
    backgroundColor: theme.colorText,
  },
}));
