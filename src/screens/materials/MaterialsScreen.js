import { useCallback } from 'react';

import {
  ActionButton,
  IconButton,
  MenuSheet,
  NoResultsView,
  RecordList,
  Row,
  Screen,
  SearchField,
  StateView,
  useSheet,
} from '../../components';
import {
  LogUsageFlow,
  MaterialRow,
  StockTotals,
  useMaterials,
  useMaterialSearch,
} from '../../features/inventory';
import { useSearch } from '../../lib/useSearch';
import { useSession } from '../../runtime';

export function MaterialsScreen({ navigation }) {
  const { canManage } = useSession();
  const search = useSearch();
  const materials = useMaterials();
  const results = useMaterialSearch(materials, search.term);
  const addMenu = useSheet();
  const logFlow = useSheet();
  const openForm = () => navigation.navigate('MaterialForm');
  const openImport = () => navigation.navigate('Import', { kind: 'materials' });
  const openDetail = useCallback(({ id }) => navigation.navigate('MaterialDetail', { id }), [navigation]);
  const renderMaterial = useCallback(
    (material) => <MaterialRow material={material} onPress={openDetail} />,
    [openDetail],
  );

  const hasMaterials = materials.items?.length > 0;
  const header = hasMaterials && (
    <>
      {materials.summary && <StockTotals summary={materials.summary} />}
      <Row gap={8}>
        <SearchField search={search} placeholder="Search materials" style={{ flex: 1 }} />
        <IconButton
          icon="barcode-outline"
          label="Scan barcode"
          onPress={() => navigation.navigate('MaterialScan')}
        />
      </Row>
    </>
  );
  const noMaterials = canManage ? (
    <StateView
      icon="cube"
      title="No materials yet — add one"
      text="Track what is in stock, what gets used and what runs low."
      action={{ label: 'Create first material', icon: 'add', onPress: openForm }}
      secondaryAction={{ label: 'Import from a file', icon: 'document-attach', onPress: openImport }}
    />
  ) : (
    <StateView
      icon="cube"
      title="No materials yet"
      text="Once a manager adds materials, you can log what you use."
    />
  );

  return (
    <Screen
      title="Materials & stock"
      actions={canManage && <IconButton icon="add" label="Add materials" onPress={() => addMenu.open()} />}
      query={results}
      subject="materials"
      footer={
        hasMaterials && (
          <ActionButton icon="create-outline" label="Log usage" onPress={() => logFlow.open()} />
        )
      }
    >
      <RecordList
        list={results}
        layout="rows"
        dividerInset={16}
        renderItem={renderMaterial}
        header={header || undefined}
        empty={hasMaterials ? <NoResultsView term={search.term} onClear={search.clear} /> : noMaterials}
      />
      <MenuSheet
        {...addMenu.props}
        title="Add materials"
        actions={[
          { label: 'New material', icon: 'add', onPress: openForm },
          { label: 'Import from a file', icon: 'document-attach', onPress: openImport },
        ]}
      />
      {logFlow.key > 0 && <LogUsageFlow key={logFlow.key} {...logFlow.props} />}
    </Screen>
  );
}
