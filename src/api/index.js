export { ApiError, getErrorMessage } from './ApiError';
export { PreloadContext } from './PreloadContext';
export { useApiMutation } from './useApiMutation';
export { useApiQuery } from './useApiQuery';
export { useLiveMessage } from './useLiveMessage';
export { useRecord } from './useRecord';
export { useRecordList } from './useRecordList';
export { POLL_INTERVAL_MS } from './useScreenQuery';
