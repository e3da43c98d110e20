import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton, ListRow, Row, showErrorToast, ToggleSwitch, Touchable } from '../../../components';
import { TOUCH_TARGET_SIZE } from '../../../theme';
import { useSiteActions } from '../hooks/useSites';

export function SiteRow({ site, onEdit, onShowCode }) {
  const { updateSite } = useSiteActions();
  const [isSaving, setIsSaving] = useState(false);

  async function toggleActive() {
    setIsSaving(true);
    await updateSite(site.id, { active: !site.active }).catch(showErrorToast);
    setIsSaving(false);
  }

  return (
    <Row style={styles.row}>
      <ListRow
        aria-label={`Edit ${site.name}`}
        title={site.name}
        subtitle={site.active ? 'Active' : 'Off · codes are refused'}
        style={styles.text}
        onPress={() => onEdit(site)}
      />
      <IconButton
        variant="muted"
        icon="qr-code"
        label={`Show code of ${site.name}`}
        isDisabled={!site.active}
        onPress={() => onShowCode(site)}
      />
      <Touchable
        role="switch"
        aria-label={`${site.name} active`}
        aria-checked={site.active}
        disabled={isSaving}
        onPress={toggleActive}
        style={styles.toggle}
      >
        <ToggleSwitch isOn={site.active} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: 16 },
  text: { flex: 1, minHeight: 72, paddingRight: 0 },
  toggle: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
