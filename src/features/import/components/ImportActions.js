import { getErrorMessage } from '../../../api';
import { ActionButton, IconButton, InlineBanner, Row } from '../../../components';
import { formatCount } from '../../../lib/numbers';
import { isAboutColumns, isOpen } from '../lib/questions';

function getPreviewAction({ result, pickFile, importFile }, noun) {
  if (result.errorCount > 0) return { label: 'Choose corrected file', onPress: pickFile };
  if (result.questions.some(isOpen)) return { label: 'Answer to continue', isDisabled: true };
  if (result.createdCount === 0) return { label: 'Choose another file', onPress: pickFile };
  return { label: `Import ${formatCount(result.createdCount, noun)}`, onPress: importFile };
}

function getMainAction(flow, noun, onDone) {
  switch (flow.step) {
    case 'file':
      return { label: 'Choose a file', icon: 'document-attach-outline', onPress: flow.pickFile };
    case 'columns':
      return {
        label: 'Preview the rows',
        isDisabled: flow.result.questions.filter(isAboutColumns).some(isOpen),
        onPress: flow.showPreview,
      };
    case 'preview':
      return getPreviewAction(flow, noun);
    default:
      return { label: `See ${noun}s`, onPress: onDone };
  }
}

/** The bottom bar of each step of `flow`, the result of `useImport`. */
export function ImportActions({ flow, noun, onDone }) {
  return (
    <>
      {flow.error && <InlineBanner tone="danger" title={getErrorMessage(flow.error)} />}
      <Row gap={8}>
        {flow.step === 'preview' && (
          <IconButton
            icon="arrow-back"
            label="Change the columns"
            variant="muted"
            size={56}
            onPress={flow.showColumns}
          />
        )}
        <ActionButton style={{ flex: 1 }} {...getMainAction(flow, noun, onDone)} />
      </Row>
    </>
  );
}
