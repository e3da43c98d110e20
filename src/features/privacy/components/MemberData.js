import { ConfirmSheet, IconTile, ListRow, RowGroup, Section, showToast, useSheet } from '../../../components';
import { usePrivacyActions } from '../hooks/usePrivacyActions';
import { ErasureEffects } from './ErasureEffects';
import { ExportRow } from './ExportRow';

/** What an admin can do with the personal data of `member`. */
export function MemberDataRows({ member }) {
  const { eraseMember } = usePrivacyActions();
  const eraseSheet = useSheet();

  async function handleErase() {
    await eraseMember(eraseSheet.value.id);
    showToast('Person erased');
  }

  return (
    <>
      <RowGroup>
        <ExportRow member={member} title="Export data" />
        {!member.erasedAt && (
          <ListRow
            title="Erase person"
            titleTone="danger"
            subtitle={
              member.erasureRequestedAt ? 'They have asked for this' : 'Their hours stay, without a name'
            }
            leading={<IconTile icon="trash" tone="danger" />}
            hasChevron
            onPress={() => eraseSheet.open(member)}
          />
        )}
      </RowGroup>
      <ConfirmSheet
        {...eraseSheet.props}
        icon="trash"
        title={`Erase ${eraseSheet.value?.name}?`}
        subtitle="This can’t be undone."
        text="Run their last payroll first: afterwards no report says whose hours these are."
        confirmLabel="Erase for good"
        isDestructive
        onConfirm={handleErase}
      >
        <ErasureEffects />
      </ConfirmSheet>
    </>
  );
}

export function MemberDataSection({ member }) {
  return (
    <Section title="Personal data">
      <MemberDataRows member={member} />
    </Section>
  );
}
