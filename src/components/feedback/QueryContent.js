import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useIsOnline } from '../../offline';
import { SCREEN_MARGIN } from '../../theme';
import { LoadingPlaceholder } from './LoadingPlaceholder';
import { StateView } from './StateView';

/** Renders `children(data)` once `query` has data; before that a placeholder, or the state of a deleted record. */
export function QueryContent({ query, placeholderShape, children }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  if (query.data !== undefined) return children(query.data);
  if (query.error?.status === 404) {
    const action = { label: 'Go back', onPress: () => navigation.goBack() };
    return (
      <StateView
        isNeutral
        icon="trash"
        title="This no longer exists"
        text="Someone may have deleted it."
        action={action}
      />
    );
  }
  return (
    <View style={{ flex: 1, overflow: 'hidden', paddingHorizontal: SCREEN_MARGIN }}>
      <LoadingPlaceholder shape={placeholderShape} isStalled={Boolean(query.error) || !isOnline} />
    </View>
  );
}
