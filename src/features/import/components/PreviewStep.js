import { StyleSheet } from 'react-native';

import { AppText, InlineBanner, Row, ScreenScroll, Stack } from '../../../components';
import { formatCount } from '../../../lib/numbers';
import { isAboutColumns, isOpen } from '../lib/questions';
import { QuestionCard } from './QuestionCard';
import { RowSection } from './RowSection';

function getVerdict({ errorCount, createdCount, skippedCount, questions }, noun) {
  if (errorCount > 0) {
    return {
      tone: 'danger',
      title: `${formatCount(errorCount, 'row')} can’t be imported`,
      text: 'Correct the file, or change the columns. Nothing is saved until then.',
    };
  }
  if (questions.some(isOpen)) {
    return {
      tone: 'warning',
      title: 'This file can be read in two ways',
      text: 'Your answer applies to every row.',
    };
  }
  if (createdCount === 0) return { title: 'Nothing new in this file', text: 'Every row is skipped.' };
  return {
    tone: 'success',
    title: `${formatCount(createdCount, noun)} ready to import`,
    text: skippedCount > 0 && `${formatCount(skippedCount, 'row')} will be skipped.`,
  };
}

const renderMessage = ({ rowNumber, message }) => (
  <>
    <AppText variant="label">Row {rowNumber}</AppText>
    <AppText isSecondary>{message}</AppText>
  </>
);

const renderValue = ({ label, text, isDefault }) => (
  <Stack key={label} gap={0} style={styles.value}>
    <AppText variant="captionSmall" weight={500} isSecondary>
      {label}
    </AppText>
    <AppText variant="label" weight={isDefault ? 500 : 600} isSecondary={isDefault}>
      {isDefault ? `${text} (default)` : text}
    </AppText>
  </Stack>
);

const renderRecord = ({ name, values }) => (
  <>
    <AppText variant="bodyStrong">{name}</AppText>
    <Row wraps align="flex-start" style={styles.values}>
      {values.map(renderValue)}
    </Row>
  </>
);

/** `flow` is the result of `useImport`. */
export function PreviewStep({ flow, noun }) {
  const { result } = flow;
  return (
    <ScreenScroll>
      <InlineBanner {...getVerdict(result, noun)} />
      {result.questions
        .filter((question) => !isAboutColumns(question))
        .map((question) => (
          <QuestionCard key={question.parameter} question={question} onAnswer={flow.answerQuestion} />
        ))}
      <RowSection
        title="To correct"
        tone="danger"
        rows={result.errors}
        totalCount={result.errorCount}
        renderRow={renderMessage}
      />
      <RowSection
        title="New"
        tone="success"
        rows={result.preview}
        totalCount={result.createdCount}
        renderRow={renderRecord}
      />
      <RowSection
        title="Skipped"
        rows={result.skips}
        totalCount={result.skippedCount}
        renderRow={renderMessage}
      />
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  values: { columnGap: 18, rowGap: 6, marginTop: 2 },
  value: { flexShrink: 1 },
});
