import { QueryContent, Screen, ScreenScroll, SectionSlot, useSheet } from '../../components';
import {
  ActivitySection,
  AddInteractionButton,
  ContactsSection,
  CustomerMenu,
  CustomerSummary,
  InteractionSheet,
  useCustomer,
  useInteractions,
} from '../../features/customer';
import { useSession } from '../../runtime';

export function CustomerDetailScreen({ navigation, route }) {
  const { id } = route.params;
  const { canManage } = useSession();
  const query = useCustomer(id);
  const interactions = useInteractions(id);
  const sheet = useSheet();

  const menu = (
    <CustomerMenu
      customer={query.data}
      onEdit={() => navigation.navigate('CustomerForm', { id })}
      onDeleted={() => navigation.goBack()}
    />
  );
  return (
    <Screen
      title="Customer"
      actions={canManage && menu}
      query={query}
      subject="this customer"
      footer={query.data && <AddInteractionButton onPress={() => sheet.open()} />}
    >
      <QueryContent query={query}>
        {(customer) => (
          <ScreenScroll query={{ refresh: () => Promise.all([query.refresh(), interactions.refresh()]) }}>
            <CustomerSummary customer={customer} />
            <SectionSlot name="customer" customer={customer} />
            <ActivitySection
              customer={customer}
              interactions={interactions}
              onEdit={sheet.open}
              onSeeAll={() => navigation.navigate('CustomerActivity', { id })}
            />
            <ContactsSection customer={customer} />
            <InteractionSheet
              key={sheet.key}
              {...sheet.props}
              customer={customer}
              interactions={interactions.items}
              interaction={sheet.value}
            />
          </ScreenScroll>
        )}
      </QueryContent>
    </Screen>
  );
}
