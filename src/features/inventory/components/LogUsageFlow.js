import { IconTile, PickerSheet, useSheet } from '../../../components';
import { useSearch } from '../../../lib/useSearch';
import { useMaterials, useMaterialSearch } from '../hooks/useMaterials';
import { formatQuantity, getStockBadge } from '../lib/labels';
import { LogMovementSheet } from './LogMovementSheet';

function toOption(material) {
  const badge = getStockBadge(material);
  return {
    material,
    value: material.id,
    label: material.name,
    caption: [formatQuantity(material.quantity, material.unit), badge?.label].filter(Boolean).join(' · '),
    leading: <IconTile icon="cube" tone={badge?.tone ?? 'teal'} />,
  };
}

/** Asks which material, and then opens its `LogMovementSheet`. */
export function LogUsageFlow({ projectId, ...pickerProps }) {
  const search = useSearch();
  const { items } = useMaterialSearch(useMaterials(), search.term);
  const logSheet = useSheet();
  return (
    <>
      <PickerSheet
        {...pickerProps}
        title="Which material?"
        search={search}
        options={items?.filter((material) => !material.archived).map(toOption) ?? []}
        emptyText={items ? 'No materials yet.' : 'The materials aren’t on your phone yet.'}
        onChange={(_, { material }) => logSheet.open(material)}
      />
      {logSheet.value && (
        <LogMovementSheet
          key={logSheet.key}
          {...logSheet.props}
          material={logSheet.value}
          projectId={projectId}
        />
      )}
    </>
  );
}
