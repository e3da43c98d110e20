import { useApiMutation } from '../../../api';
import { useServices } from '../../../runtime';

/**
 * Returns `shareCsv(name, params)`, which downloads the report `name` and opens the share sheet. The
 * file uses the phone's decimal separator, and is passed on as bytes to keep its byte order mark.
 */
export function useCsvSharing() {
  const sendRequest = useApiMutation();
  const { locale, sharing } = useServices();

  return async function shareCsv(name, params) {
    const decimalSeparator = locale.getDecimalSeparator() === ',' ? 'comma' : 'point';
    const content = await sendRequest({
      method: 'GET',
      url: `/reports/${name}`,
      params: { ...params, format: 'csv', decimalSeparator },
      responseType: 'arraybuffer',
    });
    const subject = params.groupBy ? `${name}-by-${params.groupBy}` : name;
    await sharing.shareFile({
      name: `${subject}_${params.from}_${params.to}.csv`,
      mimeType: 'text/csv',
      content: new Uint8Array(content),
    });
  };
}
