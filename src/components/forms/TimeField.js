import { makeStyles, radius, useTheme } from '../../theme';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { ModalSheet } from '../sheets/ModalSheet';
import { useSheet } from '../sheets/useSheet';
import { Row } from '../Stack';
import { Touchable } from '../Touchable';
import { FieldFrame } from './FieldFrame';
import { ButtonField } from './SelectField';

const MINUTES_PER_DAY = 24 * 60;
const padNumber = (number) => String(number).padStart(2, '0');
const HOURS = Array.from({ length: 24 }, (_, hour) => padNumber(hour));
const QUARTER_HOURS = ['00', '15', '30', '45'];

function addMinutes(time, minuteCount) {
  const [hour, minute] = time.split(':').map(Number);
  const total = (hour * 60 + minute + minuteCount + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return `${padNumber(Math.floor(total / 60))}:${padNumber(total % 60)}`;
}

function NumberGrid({ label, numbers, selected, onSelect }) {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <FieldFrame label={label}>
      <Row gap={4} wraps>
        {numbers.map((number) => (
          <Touchable
            key={number}
            role="radio"
            aria-label={`${label} ${number}`}
            aria-checked={number === selected}
            onPress={() => onSelect(number)}
            style={[styles.cell, number === selected && styles.selectedCell]}
          >
            <AppText
              variant="bodyStrong"
              color={number === selected ? theme.colorOnPrimary : undefined}
              maxFontSizeMultiplier={1.4}
            >
              {number}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </FieldFrame>
  );
}

/** `value` is a wall-clock time such as "07:30". Large buttons replace a wheel, which gloves cannot turn. */
export function TimeField({ value, onChange, ...fieldProps }) {
  const sheet = useSheet();
  const time = value || '07:00';
  const [hour, minute] = time.split(':');

  function handleDone() {
    onChange(time);
    sheet.close();
  }

  return (
    <>
      <ButtonField icon="time-outline" text={value} onPress={() => sheet.open()} {...fieldProps} />
      <ModalSheet {...sheet.props} icon="time" title={fieldProps.label}>
        <Row justify="center" gap={24}>
          <IconButton
            variant="muted"
            icon="remove"
            label="One minute earlier"
            onPress={() => onChange(addMinutes(time, -1))}
          />
          <AppText variant="display" isTabular>
            {time}
          </AppText>
          <IconButton
            variant="muted"
            icon="add"
            label="One minute later"
            onPress={() => onChange(addMinutes(time, 1))}
          />
        </Row>
        <NumberGrid
          label="Hour"
          numbers={HOURS}
          selected={hour}
          onSelect={(nextHour) => onChange(`${nextHour}:${minute}`)}
        />
        <NumberGrid
          label="Minute"
          numbers={QUARTER_HOURS}
          selected={minute}
          onSelect={(nextMinute) => onChange(`${hour}:${nextMinute}`)}
        />
        <ActionButton label="Done" onPress={handleDone} />
      </ModalSheet>
    </>
  );
}

const useStyles = makeStyles((theme) => ({
  cell: {
    flexGrow: 1,
    flexBasis: '15%',
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: theme.colorSurfaceMuted,
  },
  selectedCell: { backgroundColor: theme.colorPrimary },
}));
