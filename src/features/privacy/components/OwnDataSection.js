import { ConfirmSheet, IconTile, ListRow, RowGroup, Section, showToast, useSheet } from '../../../components';
import { useSession } from '../../../runtime';
import { usePrivacyActions } from '../hooks/usePrivacyActions';
import { ErasureEffects } from './ErasureEffects';
import { ExportRow } from './ExportRow';

export function OwnDataSection() {
  const { member } = useSession();
  const { requestErasure, withdrawErasureRequest } = usePrivacyActions();
  const requestSheet = useSheet();
  const withdrawSheet = useSheet();

  async function handleRequest() {
    await requestErasure();
    showToast('Your admins have been told');
  }

  return (
    <Section title="Your data">
      <RowGroup>
        <ExportRow member={member} title="Export my data" />
        {member.erasureRequestedAt ? (
          <ListRow
            title="Deletion requested"
            subtitle="Waiting for an admin"
            leading={<IconTile icon="hourglass" tone="warning" />}
            hasChevron
            onPress={() => withdrawSheet.open()}
          />
        ) : (
          <ListRow
            title="Ask to delete my account"
            titleTone="danger"
            leading={<IconTile icon="trash" tone="danger" />}
            hasChevron
            onPress={() => requestSheet.open()}
          />
        )}
      </RowGroup>
      <ConfirmSheet
        {...requestSheet.props}
        icon="trash"
        title="Delete your account?"
        text="Your admins get your request. You can keep using Shiftyard until one of them carries it out."
        confirmLabel="Send request"
        isDestructive
        onConfirm={handleRequest}
      >
        <ErasureEffects />
      </ConfirmSheet>
      <ConfirmSheet
        {...withdrawSheet.props}
        icon="hourglass"
        title="Keep your account?"
        text="No admin has carried out your request yet."
        confirmLabel="Withdraw request"
        cancelLabel="Leave it open"
        onConfirm={withdrawErasureRequest}
      />
    </Section>
  );
}
