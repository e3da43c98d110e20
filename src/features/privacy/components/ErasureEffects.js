import { AppText, Icon, InsetPanel, Row } from '../../../components';

const EFFECTS = [
  { icon: 'person-remove', tone: 'danger', text: 'The name becomes “Former member”.' },
  { icon: 'trash', tone: 'danger', text: 'The e-mail address, password and personal notes are deleted.' },
  {
    icon: 'checkmark-circle',
    tone: 'success',
    text: 'Hours, days and quantities stay in every total.',
  },
];

export function ErasureEffects() {
  return (
    <InsetPanel style={{ gap: 12 }}>
      {EFFECTS.map(({ icon, tone, text }) => (
        <Row key={icon} align="flex-start">
          <Icon name={icon} tone={tone} size={20} />
          <AppText style={{ flex: 1 }}>{text}</AppText>
        </Row>
      ))}
    </InsetPanel>
  );
}
