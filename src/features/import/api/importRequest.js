/** @typedef {import('../../../api/schema').components['schemas']['ImportResult']} ImportResult */

export const MAX_FILE_BYTES = 10 * 1024 * 1024;

/** The server's own limit for a request. A large file needs more than the usual 15 s. */
const IMPORT_TIMEOUT_MS = 120_000;

/** Returns the request whose response is an `ImportResult`. `onProgress` receives the sent fraction. */
export function buildImportRequest({ kind, bytes, mapping, answers, isDryRun, onProgress }) {
  return {
    method: 'POST',
    url: `/imports/${kind}`,
    data: bytes,
    headers: { 'Content-Type': 'application/octet-stream' },
    params: { ...answers, columnMapping: mapping && JSON.stringify(mapping), dryRun: isDryRun },
    timeout: IMPORT_TIMEOUT_MS,
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
  };
}
