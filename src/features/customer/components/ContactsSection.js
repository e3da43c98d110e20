import {
  ConfirmSheet,
  InitialsAvatar,
  ListRow,
  MenuSheet,
  PendingSyncBadge,
  RowGroup,
  Section,
  useSheet,
} from '../../../components';
import { useShownChanges } from '../../../offline';
import { useSession } from '../../../runtime';
import { CUSTOMERS } from '../api/resources';
import { useContactLinks } from '../hooks/useContactLinks';
import { useContactChanges, useContacts } from '../hooks/useContacts';
import { ContactSheet } from './ContactSheet';
import { EmptySection } from './EmptySection';

export function ContactsSection({ customer }) {
  const { canManage } = useSession();
  const contacts = useContacts(customer.id);
  const isNewCustomer = useShownChanges(CUSTOMERS.entity).some(({ createdId }) => createdId === customer.id);
  const { deleteContact } = useContactChanges(customer.id);
  const { callPhone, writeEmail } = useContactLinks();
  const menu = useSheet();
  const formSheet = useSheet();
  const deleteSheet = useSheet();

  const listActions = (contact) =>
    [
      contact.phone && {
        label: `Call ${contact.phone}`,
        icon: 'call',
        onPress: () => callPhone(contact.phone),
      },
      contact.email && {
        label: `E-mail ${contact.email}`,
        icon: 'mail',
        onPress: () => writeEmail(contact.email),
      },
      canManage && { label: 'Edit contact', icon: 'create', onPress: () => formSheet.open(contact) },
      canManage && {
        label: 'Delete contact',
        icon: 'trash',
        isDestructive: true,
        onPress: () => deleteSheet.open(contact),
      },
    ].filter(Boolean);

  function renderContact(contact) {
    const hasActions = listActions(contact).length > 0;
    return (
      <ListRow
        key={contact.id}
        title={contact.name}
        subtitle={[contact.jobTitle, contact.phone ?? contact.email].filter(Boolean).join(' · ') || undefined}
        leading={<InitialsAvatar id={contact.id} name={contact.name} />}
        trailing={contact.isPendingSync && <PendingSyncBadge />}
        hasChevron={hasActions}
        onPress={hasActions ? () => menu.open(contact) : undefined}
      />
    );
  }

  return (
    <Section title="Contacts" linkLabel={canManage && 'Add contact'} onLinkPress={() => formSheet.open()}>
      {contacts.items?.length > 0 ? (
        <RowGroup>{contacts.items.map(renderContact)}</RowGroup>
      ) : (
        <EmptySection list={contacts} isKnownEmpty={isNewCustomer} icon="person" title="No contacts yet" />
      )}
      <MenuSheet
        {...menu.props}
        icon="person"
        title={menu.value?.name}
        subtitle={menu.value?.jobTitle}
        actions={menu.value ? listActions(menu.value) : []}
      />
      <ContactSheet key={formSheet.key} {...formSheet.props} customer={customer} contact={formSheet.value} />
      <ConfirmSheet
        {...deleteSheet.props}
        icon="trash"
        title="Delete this contact?"
        subtitle={deleteSheet.value?.name}
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => deleteContact(deleteSheet.value)}
      />
    </Section>
  );
}
