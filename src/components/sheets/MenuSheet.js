import { View } from 'react-native';

import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { ModalSheet } from './ModalSheet';

/** `actions` are `{ label, icon, isDestructive, onPress }`; false entries are skipped. */
export function MenuSheet({ actions, ...sheetProps }) {
  return (
    <ModalSheet {...sheetProps}>
      <View>
        {actions.filter(Boolean).map(({ label, icon, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            titleTone={isDestructive ? 'danger' : undefined}
            leading={<IconTile icon={icon} tone={isDestructive ? 'danger' : 'neutral'} />}
            style={{ paddingHorizontal: 0 }}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </ModalSheet>
  );
}
