import { QueryContent, Screen } from '../../components';
import { MaterialForm, useMaterial } from '../../features/inventory';

export function MaterialFormScreen({ navigation, route }) {
  const { id, scan } = route.params ?? {};
  const query = useMaterial(id);
  if (!id || query.data)
    return (
      <MaterialForm
        material={query.data}
        scan={scan}
        onScanPress={() => navigation.navigate('BarcodeCapture')}
      />
    );
  return (
    <Screen title="Edit material" kind="close" query={query} subject="this material">
      <QueryContent query={query} placeholderShape="rows" />
    </Screen>
  );
}
