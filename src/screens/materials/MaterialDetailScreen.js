import {
  ActionButton,
  IconButton,
  MenuSheet,
  QueryContent,
  Screen,
  showErrorToast,
  useSheet,
} from '../../components';
import {
  CorrectMovementSheet,
  LogMovementSheet,
  MovementHistory,
  StockCountSheet,
  useMaterial,
  useMaterialChanges,
  useMovements,
} from '../../features/inventory';
import { useIsOnline } from '../../offline';
import { useSession } from '../../runtime';

export function MaterialDetailScreen({ navigation, route }) {
  const { id } = route.params;
  const { canManage } = useSession();
  const isOnline = useIsOnline();
  const query = useMaterial(id);
  const movements = useMovements(id);
  const { updateMaterial } = useMaterialChanges();
  const menu = useSheet();
  const logSheet = useSheet();
  const countSheet = useSheet();
  const correctionSheet = useSheet();
  const material = query.data;

  const listMenuActions = () => [
    { label: 'Edit material', icon: 'create', onPress: () => navigation.navigate('MaterialForm', { id }) },
    Number(material.quantity) === 0 && {
      label: material.archived ? 'Restore from archive' : 'Archive material',
      icon: 'archive',
      onPress: () => updateMaterial(material, { archived: !material.archived }).catch(showErrorToast),
    },
  ];

  const hasHistoryFailed = isOnline && material && !query.error && movements.error;
  return (
    <Screen
      title="Material"
      actions={
        canManage &&
        material && <IconButton icon="ellipsis-horizontal" label="More actions" onPress={() => menu.open()} />
      }
      query={hasHistoryFailed ? movements : query}
      subject={hasHistoryFailed ? 'the history' : 'this material'}
      footer={
        material && <ActionButton icon="create-outline" label="Log usage" onPress={() => logSheet.open()} />
      }
    >
      <QueryContent query={query}>
        {() => (
          <>
            <MovementHistory
              material={material}
              movements={movements}
              onCorrect={correctionSheet.open}
              onCount={() => countSheet.open()}
            />
            <MenuSheet {...menu.props} title={material.name} actions={listMenuActions()} />
            {logSheet.key > 0 && (
              <LogMovementSheet key={`log-${logSheet.key}`} {...logSheet.props} material={material} />
            )}
            {countSheet.key > 0 && (
              <StockCountSheet key={`count-${countSheet.key}`} {...countSheet.props} material={material} />
            )}
            {correctionSheet.value && (
              <CorrectMovementSheet
                key={`correction-${correctionSheet.key}`}
                {...correctionSheet.props}
                material={material}
                movement={correctionSheet.value}
              />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
