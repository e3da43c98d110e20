import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText, ColumnChart, Row } from '../../../components';
import { makeStyles, useTheme } from '../../../theme';
import { formatCompact, listGridValues, toColumns } from '../lib/chart';

const PLOT_HEIGHT = 120;
/** The room that `ColumnChart` takes for a label, above and below the columns. */
const LABEL_HEIGHT = 20;
const AXIS_WIDTH = 30;

function GridLine({ value }) {
  const styles = useStyles();
  const color = useTheme().colorBorder;
  return (
    <Row gap={0} style={styles.gridLine}>
      <AppText
        variant="captionSmall"
        weight={500}
        isSecondary
        allowFontScaling={false}
        style={styles.axisLabel}
      >
        {formatCompact(value)}
      </AppText>
      <View style={styles.rule}>
        <Svg width="100%" height={2}>
          <Line
            x1={0}
            x2="100%"
            y1={1}
            y2={1}
            stroke={color}
            strokeDasharray={value > 0 ? [3, 4] : undefined}
          />
        </Svg>
      </View>
    </Row>
  );
}

/** Columns over a value axis. It keeps its height while `chart` is undefined. */
export function ReportChart({ chart }) {
  const styles = useStyles();
  if (!chart) return <View style={styles.chart} />;
  const columns = toColumns(chart);
  const maxValue = Math.max(...columns.map((column) => column.value));
  const gridValues = listGridValues(maxValue);
  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.grid}>
        {gridValues.map((value) => (
          <GridLine key={value} value={value} />
        ))}
      </View>
      <ColumnChart columns={columns} height={(PLOT_HEIGHT * maxValue) / gridValues[0]} />
    </View>
  );
}

const AXIS_LABEL_HEIGHT = 16;

const useStyles = makeStyles(() => ({
  chart: { minHeight: PLOT_HEIGHT + 2 * LABEL_HEIGHT, justifyContent: 'flex-end', paddingLeft: AXIS_WIDTH },
  grid: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: LABEL_HEIGHT - AXIS_LABEL_HEIGHT / 2,
    height: PLOT_HEIGHT + AXIS_LABEL_HEIGHT,
    justifyContent: 'space-between',
  },
  gridLine: { height: AXIS_LABEL_HEIGHT },
  axisLabel: { minWidth: AXIS_WIDTH, paddingRight: 4, textAlign: 'right' },
  rule: { flex: 1 },
}));
