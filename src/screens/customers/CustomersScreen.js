import { useCallback, useState } from 'react';

import {
  AppText,
  IconButton,
  MenuSheet,
  NoResultsView,
  RecordList,
  Screen,
  SearchField,
  StateView,
  useSheet,
} from '../../components';
import { CustomerRow, StageChips, useCustomers } from '../../features/customer';
import { useSearch } from '../../lib/useSearch';
import { useSession, useToday } from '../../runtime';

export function CustomersScreen({ navigation }) {
  const { canManage, timeZone } = useSession();
  const today = useToday();
  const search = useSearch();
  const [stage, setStage] = useState(undefined);
  const customers = useCustomers({ search: search.term, stage });
  const addMenu = useSheet();

  const openCustomer = useCallback((id) => navigation.navigate('CustomerDetail', { id }), [navigation]);
  const renderCustomer = useCallback(
    (customer) => <CustomerRow customer={customer} timeZone={timeZone} today={today} onOpen={openCustomer} />,
    [openCustomer, timeZone, today],
  );
  const createAction = {
    label: 'New customer',
    icon: 'add',
    onPress: () => navigation.navigate('CustomerForm'),
  };
  const importAction = {
    label: 'Import from a file',
    icon: 'document-attach',
    onPress: () => navigation.navigate('Import', { kind: 'customers' }),
  };

  function clearFilters() {
    search.clear();
    setStage(undefined);
  }

  const filters = (
    <>
      <SearchField search={search} placeholder="Search name, phone or e-mail" />
      <StageChips counts={customers.counts} value={stage} onChange={setStage} />
      {customers.isPartial && (
        <AppText variant="caption" isSecondary>
          Not every customer is on this phone. Go online to search them all.
        </AppText>
      )}
    </>
  );
  const empty = customers.hasNoCustomers ? (
    <StateView
      icon="people"
      title={canManage ? 'No customers yet — add one' : 'No customers yet'}
      text={
        canManage
          ? 'Keep every contact, call and meeting in one place.'
          : 'They appear here once a manager adds them.'
      }
      action={canManage && { ...createAction, label: 'Create first customer' }}
      secondaryAction={canManage && importAction}
    />
  ) : (
    <NoResultsView
      term={search.term}
      text={
        search.term && !stage
          ? 'Check the spelling, or search by phone or e-mail.'
          : 'No customer in this stage matches.'
      }
      onClear={clearFilters}
    />
  );

  return (
    <Screen
      title="Customers"
      actions={
        canManage && (
          <IconButton icon="add" label="Add customers" variant="primary" onPress={() => addMenu.open()} />
        )
      }
      header={!customers.hasNoCustomers && filters}
      query={customers}
      subject="customers"
    >
      {/* The key scrolls a new result to its top. */}
      <RecordList
        key={`${stage}/${search.term}`}
        list={customers}
        layout="rows"
        renderItem={renderCustomer}
        empty={empty}
      />
      <MenuSheet {...addMenu.props} title="Add customers" actions={[createAction, importAction]} />
    </Screen>
  );
}
