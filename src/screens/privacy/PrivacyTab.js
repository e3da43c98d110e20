import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  IconTile,
  InlineBanner,
  ListRow,
  RowGroup,
  Screen,
  ScreenScroll,
  Section,
  Stack,
  SurfaceCard,
} from '../../components';
import { MemberField, useMembers } from '../../features/member';
import { MemberDataRows } from '../../features/privacy';
import { formatMoment } from '../../lib/dates';
import { useSession, useToday } from '../../runtime';

export function PrivacyTab({ screenProps }) {
  const navigation = useNavigation();
  const { timeZone } = useSession();
  const today = useToday();
  const members = useMembers();
  const [memberId, setMemberId] = useState(null);
  const member = members.items?.find(({ id }) => id === memberId);
  const requesters = members.items?.filter(({ erasureRequestedAt }) => erasureRequestedAt) ?? [];
  return (
    <Screen {...screenProps} query={members} subject="members">
      <ScreenScroll query={members} contentContainerStyle={{ paddingTop: 4 }}>
        {requesters.map(({ id, name, erasureRequestedAt }) => (
          <InlineBanner
            key={id}
            tone="warning"
            icon="hourglass"
            title={`${name} asks to be deleted`}
            text={formatMoment(erasureRequestedAt, timeZone, today)}
            onPress={() => setMemberId(id)}
          />
        ))}
        <Section title="Personal data">
          <Stack>
            <SurfaceCard>
              <MemberField
                includesInactive
                value={memberId}
                onChange={setMemberId}
                hint="Choose someone to export or erase their data."
              />
            </SurfaceCard>
            {member && <MemberDataRows member={member} />}
          </Stack>
        </Section>
        <Section title="History">
          <RowGroup>
            <ListRow
              title="Audit log"
              subtitle="Who changed what, and when"
              leading={<IconTile icon="document-text" tone="violet" />}
              hasChevron
              onPress={() => navigation.navigate('AuditLog')}
            />
          </RowGroup>
        </Section>
      </ScreenScroll>
    </Screen>
  );
}
