import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import {
  ActionButton,
  FilterChips,
  IconTile,
  ListRow,
  RecordList,
  RowGroup,
  Screen,
  SearchField,
  useSheet,
} from '../../components';
import { useMembers } from '../../features/member';
import { InviteRow, InviteSheet, MemberRow, useInvites } from '../../features/team';
import { matchesSearch } from '../../lib/search';
import { useSearch } from '../../lib/useSearch';

const GROUPS = [
  { value: 'active', label: 'Active' },
  { value: 'invited', label: 'Invited' },
  { value: 'inactive', label: 'Inactive' },
];

const EMPTY_TEXTS = {
  invited: { title: 'No open invites', subtitle: 'Codes wait here until someone joins with them.' },
  inactive: { title: 'Nobody is inactive', subtitle: 'People whose account you deactivate appear here.' },
};

function EmptyRow({ group, search }) {
  const props = search.term
    ? { title: `No match for “${search.term}”`, subtitle: 'Clear search', onPress: search.clear }
    : EMPTY_TEXTS[group];
  return (
    <RowGroup>
      <ListRow leading={<IconTile icon={search.term ? 'search' : 'people'} />} {...props} />
    </RowGroup>
  );
}

export function MembersTab({ screenProps }) {
  const navigation = useNavigation();
  const members = useMembers();
  const invites = useInvites();
  const search = useSearch();
  const inviteSheet = useSheet();
  const [group, setGroup] = useState('active');

  const matchesTerm = ({ name, email, code }) => matchesSearch(search.term, [name, email, code]);
  const matchingMembers = members.items?.filter(matchesTerm);
  const itemsByGroup = {
    active: matchingMembers?.filter((member) => member.active),
    invited: invites.items?.filter(matchesTerm),
    inactive: matchingMembers?.filter((member) => !member.active),
  };
  const isInviteList = group === 'invited';
  const list = isInviteList ? invites : members;

  const openMember = useCallback(({ id }) => navigation.navigate('MemberDetail', { id }), [navigation]);
  const renderMember = useCallback(
    (member) => <MemberRow member={member} onPress={openMember} />,
    [openMember],
  );
  const openInvite = inviteSheet.open;
  const renderInvite = useCallback(
    (invite) => <InviteRow invite={invite} onPress={openInvite} />,
    [openInvite],
  );

  return (
    <Screen
      {...screenProps}
      query={list}
      subject={isInviteList ? 'invites' : 'members'}
      footer={<ActionButton icon="person-add" label="Invite people" onPress={() => openInvite()} />}
    >
      <RecordList
        list={list}
        items={itemsByGroup[group]}
        layout="rows"
        renderItem={isInviteList ? renderInvite : renderMember}
        header={
          <>
            <SearchField
              search={search}
              placeholder="Search by name or e-mail"
              style={{ marginTop: 4, marginBottom: -4 }}
            />
            <FilterChips
              options={GROUPS.map((option) => ({ ...option, count: itemsByGroup[option.value]?.length }))}
              value={group}
              onChange={setGroup}
            />
          </>
        }
        empty={<EmptyRow group={group} search={search} />}
      />
      <InviteSheet
        key={inviteSheet.key}
        {...inviteSheet.props}
        initialInvite={inviteSheet.value}
        onInviteList={(role) => navigation.navigate('BulkInvite', { role })}
      />
    </Screen>
  );
}
