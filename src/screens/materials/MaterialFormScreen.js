import { QueryContent, Screen } from '../../components';
import { MaterialForm, useMaterial } from '../../features/inventory';

export function MaterialFormScreen({ route }) {
  const { id, barcode } = route.params ?? {};
  const query = useMaterial(id);
  if (!id || query.data) return <MaterialForm material={query.data} barcode={barcode} />;
  return (
    <Screen title="Edit material" kind="close" query={query} subject="this material">
      <QueryContent query={query} placeholderShape="rows" />
    </Screen>
  );
}
