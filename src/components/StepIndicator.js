import { View } from 'react-native';

import { makeStyles, radius, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

const STEP_SIZE = 28;

function getCircleColors(theme, { tone, isFilled }) {
  if (!tone) return { backgroundColor: theme.colorSurface, borderColor: theme.colorBorderStrong };
  const { text, soft } = theme.tones[tone];
  return { backgroundColor: isFilled ? text : soft, borderColor: text };
}

/**
 * `steps` are `{ label, caption, icon, tone, isFilled, isCurrent, isDetached, onPress }`. A step
 * without `tone` is not reached yet. `isDetached` leaves out the line that leads to it.
 */
export function StepIndicator({ steps }) {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <Row gap={0} align="flex-start">
      {steps.map((step, index) => {
        const Container = step.onPress ? Touchable : View;
        const controlProps = step.onPress && {
          role: 'radio',
          'aria-checked': Boolean(step.isCurrent),
          onPress: step.onPress,
        };
        const lineColor = step.tone ? theme.tones.success.graphic : theme.colorBorder;
        return (
          <View key={step.label} style={styles.step}>
            {index > 0 && !step.isDetached && <View style={[styles.line, { backgroundColor: lineColor }]} />}
            <Container {...controlProps} style={styles.content}>
              <View style={[styles.circle, getCircleColors(theme, step)]}>
                {step.icon && (
                  <Icon
                    name={step.icon}
                    size={15}
                    tone={step.tone ?? 'neutral'}
                    color={step.isFilled ? theme.colorSurface : undefined}
                  />
                )}
              </View>
              <AppText variant="caption" weight={step.isCurrent ? 700 : 600} align="center">
                {step.label}
              </AppText>
              {Boolean(step.caption) && (
                <AppText variant="captionSmall" weight={500} isSecondary align="center">
                  {step.caption}
                </AppText>
              )}
            </Container>
          </View>
        );
      })}
    </Row>
  );
}

const useStyles = makeStyles(() => ({
  step: { flex: 1 },
  content: { alignItems: 'center', minHeight: 48 },
  circle: {
    width: STEP_SIZE,
    height: STEP_SIZE,
    marginBottom: 4,
    borderWidth: 2,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: {
    position: 'absolute',
    top: STEP_SIZE / 2 - 1,
    left: '-50%',
    right: '50%',
    marginHorizontal: STEP_SIZE / 2,
    height: 2,
  },
}));
