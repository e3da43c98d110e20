import {
  IconButton,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
  ScreenScroll,
  SectionSlot,
  useSheet,
} from '../../components';
import { ChangePasswordSheet } from '../../features/auth';
import { EditNameSheet, IdentityCard } from '../../features/team';
import { useSession } from '../../runtime';

export function ProfileScreen() {
  const { member, company } = useSession();
  const nameSheet = useSheet();
  const passwordSheet = useSheet();
  return (
    <Screen
      title="Profile"
      actions={<IconButton icon="pencil" label="Edit your name" onPress={() => nameSheet.open()} />}
    >
      <ScreenScroll>
        <IdentityCard member={member} />
        <RowGroup>
          <ListRow title="E-mail" subtitle={member.email} leading={<IconTile icon="mail" tone="info" />} />
          <ListRow
            title="Company"
            subtitle={company.name}
            leading={<IconTile icon="business" tone="violet" />}
          />
          <ListRow
            title="Change password"
            leading={<IconTile icon="lock-closed" tone="teal" />}
            hasChevron
            onPress={() => passwordSheet.open()}
          />
        </RowGroup>
        <SectionSlot name="profile" />
      </ScreenScroll>
      <EditNameSheet key={`name-${nameSheet.key}`} {...nameSheet.props} />
      <ChangePasswordSheet key={`password-${passwordSheet.key}`} {...passwordSheet.props} />
    </Screen>
  );
}
