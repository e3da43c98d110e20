import { AppText, InitialsAvatar, Row, Stack, SurfaceCard, ToneBadge } from '../../../components';
import { getNameVariant } from '../../../theme';
import { getMemberBadge } from '../lib/badges';

export function IdentityCard({ member }) {
  return (
    <SurfaceCard>
      <Row gap={16}>
        <InitialsAvatar id={member.id} name={member.name} size={60} />
        <Stack gap={6} align="flex-start" isFlexible>
          <AppText variant={getNameVariant(member.name)} style={{ maxWidth: '100%' }}>
            {member.name}
          </AppText>
          <ToneBadge {...getMemberBadge(member)} />
        </Stack>
      </Row>
    </SurfaceCard>
  );
}
