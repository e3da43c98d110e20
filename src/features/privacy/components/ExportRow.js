import { useMutation } from '@tanstack/react-query';
import { ActivityIndicator } from 'react-native-paper';

import { Chevron, IconTile, ListRow, showErrorToast } from '../../../components';
import { usePrivacyActions } from '../hooks/usePrivacyActions';

export function ExportRow({ member, title }) {
  const { shareExport } = usePrivacyActions();
  const { mutate, isPending } = useMutation({
    mutationFn: shareExport,
    onError: showErrorToast,
    networkMode: 'always',
    gcTime: 0,
  });
  return (
    <ListRow
      title={title}
      subtitle="Every record, in one file"
      leading={<IconTile icon="download" tone="info" />}
      trailing={isPending ? <ActivityIndicator size={20} aria-label="Exporting" /> : <Chevron />}
      disabled={isPending}
      onPress={() => mutate(member)}
    />
  );
}
