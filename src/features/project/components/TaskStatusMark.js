import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../../theme';

const STATUS_TONES = { todo: 'neutral', doing: 'info', done: 'success' };
const HALF_DISC_PATH = 'M13 6.5a6.5 6.5 0 0 1 0 13z';
const CHECK_PATH = 'M8 13.4l3.4 3.4 6.6-7.2';

/** An empty circle, a half circle or a check. */
export function TaskStatusMark({ status }) {
  const theme = useTheme();
  const color = theme.tones[STATUS_TONES[status]].graphic;
  return (
    <Svg width={26} height={26} viewBox="0 0 26 26">
      <Circle
        cx={13}
        cy={13}
        r={11.5}
        stroke={color}
        strokeWidth={2}
        fill={status === 'done' ? color : 'none'}
      />
      {status === 'doing' && <Path d={HALF_DISC_PATH} fill={color} />}
      {status === 'done' && (
        <Path
          d={CHECK_PATH}
          fill="none"
          stroke={theme.colorSurface}
          strokeWidth={2.4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}
