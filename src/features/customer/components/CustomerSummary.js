import { StyleSheet, View } from 'react-native';

import {
  ActionButton,
  AppText,
  InitialsAvatar,
  PendingSyncBadge,
  Row,
  RowDivider,
  Stack,
  SurfaceCard,
} from '../../../components';
import { getNameVariant } from '../../../theme';
import { useContactLinks } from '../hooks/useContactLinks';
import { StageSteps } from './StageSteps';

export function CustomerSummary({ customer }) {
  const { id, name, phone, email, address, isPendingSync } = customer;
  const { callPhone, writeEmail } = useContactLinks();
  const buttonProps = { variant: 'muted', isCompact: true, style: styles.button };
  return (
    <SurfaceCard isFlush>
      <Stack gap={16} style={styles.identity}>
        <Row gap={14}>
          <InitialsAvatar id={id} name={name} size={60} isSquare />
          <Stack gap={2} isFlexible>
            <AppText variant={getNameVariant(name)} role="heading">
              {name}
            </AppText>
            {[phone, email, address].filter(Boolean).map((detail, index) => (
              <AppText key={index} variant="caption" isSecondary selectable>
                {detail}
              </AppText>
            ))}
            {isPendingSync && (
              <Row>
                <PendingSyncBadge />
              </Row>
            )}
          </Stack>
        </Row>
        {Boolean(phone || email) && (
          <Row gap={8}>
            {Boolean(phone) && (
              <ActionButton
                {...buttonProps}
                label="Call"
                icon="call-outline"
                onPress={() => callPhone(phone)}
              />
            )}
            {Boolean(email) && (
              <ActionButton
                {...buttonProps}
                label="E-mail"
                icon="mail-outline"
                onPress={() => writeEmail(email)}
              />
            )}
          </Row>
        )}
      </Stack>
      <RowDivider inset={0} />
      <View style={styles.steps}>
        <StageSteps customer={customer} />
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  identity: { padding: 16 },
  button: { flex: 1 },
  steps: { paddingHorizontal: 12, paddingVertical: 14 },
});
