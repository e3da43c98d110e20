import { useApiMutation } from '../../../api';
import { normalizeText } from '../../../lib/search';
import { useServices } from '../../../runtime';

const MAX_FILE_NAME_PART_LENGTH = 40;

function getExportFileName(member) {
  const words =
    normalizeText(member.name)
      .slice(0, MAX_FILE_NAME_PART_LENGTH)
      .match(/[a-z0-9]+/g) ?? [];
  return `${['shiftyard-data', ...words].join('-')}.json`;
}

export function usePrivacyActions() {
  const mutate = useApiMutation();
  const { sharing } = useServices();
  const entities = ['member'];
  return {
    /** An export is not a query, so that it never enters the offline cache. */
    async shareExport(member) {
      const data = await mutate({ method: 'GET', url: `/members/${member.id}/export` });
      await sharing.shareFile({
        name: getExportFileName(member),
        mimeType: 'application/json',
        content: JSON.stringify(data, null, 2),
      });
    },
    eraseMember: (id) => mutate({ method: 'DELETE', url: `/members/${id}`, entities }),
    requestErasure: () => mutate({ method: 'POST', url: '/me/erasure-request', entities }),
    withdrawErasureRequest: () => mutate({ method: 'DELETE', url: '/me/erasure-request', entities }),
  };
}
