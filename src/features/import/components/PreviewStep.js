import { AppText, InlineBanner, ScreenScroll } from '../../../components';
import { formatCount } from '../../../lib/numbers';
import { isAboutColumns, isOpen } from '../lib/questions';
import { QuestionCard } from './QuestionCard';
import { RowSection } from './RowSection';

function getVerdict({ errorCount, createdCount, skippedCount, questions }, noun) {
  if (errorCount > 0) {
    return {
      tone: 'danger',
      title: `${formatCount(errorCount, 'row')} can’t be imported`,
      text: 'Correct the file and choose it again, or change the columns. Nothing is saved until every row is right.',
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

const describeValue = ({ label, text, isDefault }) => `${label}: ${text}${isDefault ? ' (default)' : ''}`;

const renderRecord = ({ name, values }) => (
  <>
    <AppText variant="bodyStrong">{name}</AppText>
    <AppText variant="caption" isSecondary>
      {values.map(describeValue).join(' · ')}
    </AppText>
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
