import {
  IconButton,
  IconTile,
  InlineBanner,
  ListRow,
  QueryContent,
  RowGroup,
  Screen,
  ScreenScroll,
  SectionSlot,
  showErrorToast,
  ToggleRow,
  useSheet,
} from '../../components';
import { useMembers } from '../../features/member';
import {
  DeactivateSheet,
  EditMemberSheet,
  IdentityCard,
  ResetCodeSheet,
  useMemberActions,
} from '../../features/team';
import { useSession } from '../../runtime';

function AccountRows({ member }) {
  const { updateMember } = useMemberActions();
  const isSelf = useSession().member.id === member.id;
  const deactivateSheet = useSheet();
  const resetSheet = useSheet();
  const activate = () => updateMember(member.id, { active: true }).catch(showErrorToast);
  return (
    <>
      <RowGroup>
        <ListRow title="E-mail" subtitle={member.email} leading={<IconTile icon="mail" tone="info" />} />
        <ToggleRow
          title="Active"
          subtitle={member.active ? 'Can sign in' : 'Can’t sign in'}
          leading={<IconTile icon="power" tone={member.active ? 'success' : 'neutral'} />}
          isOn={member.active}
          onChange={(isOn) => (isOn ? activate() : deactivateSheet.open())}
        />
        {member.active && !isSelf && (
          <ListRow
            title="Reset password"
            subtitle="Give them a code"
            leading={<IconTile icon="key" tone="teal" />}
            hasChevron
            onPress={() => resetSheet.open()}
          />
        )}
      </RowGroup>
      <DeactivateSheet {...deactivateSheet.props} member={member} />
      <ResetCodeSheet key={resetSheet.key} {...resetSheet.props} member={member} />
    </>
  );
}

export function MemberDetailScreen({ route }) {
  const members = useMembers();
  const editSheet = useSheet();
  const member = members.items?.find(({ id }) => id === route.params.id);
  const isEditable = member !== undefined && !member.erasedAt;
  return (
    <Screen
      title="Member"
      query={members}
      subject="members"
      actions={
        isEditable && <IconButton icon="pencil" label="Edit name and role" onPress={() => editSheet.open()} />
      }
    >
      <QueryContent query={{ ...members, data: member }}>
        {() => (
          <ScreenScroll query={members}>
            <IdentityCard member={member} />
            {isEditable ? (
              <AccountRows member={member} />
            ) : (
              <InlineBanner
                title="This person has been erased"
                text="Their hours stay in the reports, without a name."
              />
            )}
            <SectionSlot name="member" member={member} />
          </ScreenScroll>
        )}
      </QueryContent>
      {isEditable && <EditMemberSheet key={editSheet.key} {...editSheet.props} member={member} />}
    </Screen>
  );
}
