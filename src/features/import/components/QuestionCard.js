import { ActionButton, AppText, IconTile, Row, SurfaceCard } from '../../../components';
import { isOpen } from '../lib/questions';

export function QuestionCard({ question, onAnswer }) {
  const tile = isOpen(question) ? { icon: 'help', tone: 'warning' } : { icon: 'checkmark', tone: 'success' };
  return (
    <SurfaceCard style={{ gap: 12 }}>
      <Row>
        <IconTile {...tile} />
        <AppText variant="bodyStrong" style={{ flex: 1 }}>
          {question.message}
        </AppText>
      </Row>
      <Row gap={8} align="stretch" role="radiogroup">
        {question.options.map(({ value, label }) => (
          <ActionButton
            key={value}
            role="radio"
            aria-checked={value === question.answer}
            label={label}
            variant={value === question.answer ? 'primary' : 'muted'}
            isCompact
            style={{ flex: 1 }}
            onPress={() => onAnswer(question.parameter, value)}
          />
        ))}
      </Row>
    </SurfaceCard>
  );
}
