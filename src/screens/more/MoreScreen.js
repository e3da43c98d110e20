import {
  ConfirmSheet,
  IconTile,
  InitialsAvatar,
  ListRow,
  RowGroup,
  Screen,
  ScreenScroll,
  ToneBadge,
  useAreaEntries,
  useSheet,
} from '../../components';
import { useHome } from '../../features/home';
import { ROLE_BADGES } from '../../features/member';
import { formatCount } from '../../lib/numbers';
import { useWaitingChangeCount } from '../../offline';
import { useRuntime, useSession } from '../../runtime';

const DIVIDER_INSET = 64;

function SignOutRow() {
  const { session } = useRuntime();
  const waitingCount = useWaitingChangeCount();
  const confirmation = useSheet();
  return (
    <>
      <ListRow
        title="Sign out"
        titleTone="danger"
        leading={<IconTile icon="log-out" tone="danger" size={36} />}
        onPress={() => (waitingCount > 0 ? confirmation.open() : session.signOut())}
      />
      <ConfirmSheet
        {...confirmation.props}
        icon="cloud-upload"
        title={`${formatCount(waitingCount, 'change')} not sent yet`}
        text="They stay on this phone, and are sent only when you sign in here again."
        confirmLabel="Sign out anyway"
        cancelLabel="Stay signed in"
        isDestructive
        onConfirm={session.signOut}
      />
    </>
  );
}

export function MoreScreen({ navigation }) {
  const { member, company } = useSession();
  const { data: home } = useHome();
  const links = useAreaEntries('moreLinks');

  function renderLinks(groupName) {
    return links
      .filter(({ group }) => group === groupName)
      .map(({ label, icon, tone, route, getBadge }) => {
        const badge = home && getBadge?.(home);
        return (
          <ListRow
            key={label}
            title={label}
            leading={<IconTile icon={icon} tone={tone} size={36} />}
            trailing={badge ? <ToneBadge {...badge} /> : null}
            hasChevron
            onPress={() => navigation.navigate(route)}
          />
        );
      });
  }

  return (
    <Screen title="More" kind="tab">
      <ScreenScroll>
        <RowGroup>
          <ListRow
            title={member.name}
            subtitle={company.name}
            leading={<InitialsAvatar id={member.id} name={member.name} size={52} />}
            trailing={<ToneBadge {...ROLE_BADGES[member.role]} />}
            hasChevron
            style={{ minHeight: 80 }}
            onPress={() => navigation.navigate('Profile')}
          />
        </RowGroup>
        {['records', 'insights'].map(renderLinks).map(
          (rows, index) =>
            rows.length > 0 && (
              <RowGroup key={index} dividerInset={DIVIDER_INSET}>
                {rows}
              </RowGroup>
            ),
        )}
        <RowGroup dividerInset={DIVIDER_INSET}>
          {renderLinks('settings')}
          <SignOutRow />
        </RowGroup>
      </ScreenScroll>
    </Screen>
  );
}
