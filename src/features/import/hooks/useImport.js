import { useState } from 'react';

import { ApiError, useApiMutation } from '../../../api';
import { useServices } from '../../../runtime';
import { buildImportRequest, MAX_FILE_BYTES } from '../api/importRequest';
import { IMPORT_KINDS } from '../lib/kinds';
import { assignColumn, toMapping } from '../lib/mapping';

const TOO_LARGE_BODY = { message: 'This file is larger than 10 MB. Split it into smaller files.' };

/**
 * The state of one import. `step` is file, columns, preview or result. `result` is the server's
 * latest answer, and `upload` is `{ isDryRun, progress }` while a request is under way. A failed
 * action sets `error` and changes nothing else.
 */
export function useImport(kind) {
  const { documentPicker, haptics } = useServices();
  const mutate = useApiMutation();
  const [state, setState] = useState({ step: 'file' });
  const [upload, setUpload] = useState(null);
  const [error, setError] = useState(null);

  /** Sends the file with the choices in `nextState`, and moves there once the server has answered. */
  async function sendFile(nextState) {
    const { file, mapping, answers, step } = nextState;
    const isDryRun = step !== 'result';
    const onProgress = (progress) => setUpload((current) => current && { ...current, progress });
    setUpload({ isDryRun, progress: 0 });
    const result = await mutate({
      ...buildImportRequest({ kind, bytes: file.bytes, mapping, answers, isDryRun, onProgress }),
      entities: isDryRun ? [] : IMPORT_KINDS[kind].entities,
    }).finally(() => setUpload(null));
    setState({ ...nextState, result, mapping: toMapping(result.fields) });
  }

  async function pickFile() {
    const picked = await documentPicker.pickFile();
    if (!picked) return;
    if (picked.size > MAX_FILE_BYTES) throw new ApiError(413, TOO_LARGE_BODY);
    await sendFile({ step: 'columns', file: { name: picked.name, bytes: await picked.readBytes() } });
  }

  async function importFile() {
    await sendFile({ ...state, step: 'result' });
    haptics.signalSuccess();
  }

  function runAction(action) {
    setError(null);
    action().catch(setError);
  }

  return {
    ...state,
    upload,
    error,
    pickFile: () => runAction(pickFile),
    assignColumn: (fieldName, columnIndex) =>
      setState({ ...state, mapping: assignColumn(state.mapping, fieldName, columnIndex) }),
    answerQuestion: (parameter, value) =>
      runAction(() => sendFile({ ...state, answers: { ...state.answers, [parameter]: value } })),
    showColumns: () => setState({ ...state, step: 'columns' }),
    showPreview: () => runAction(() => sendFile({ ...state, step: 'preview' })),
    importFile: () => runAction(importFile),
  };
}
