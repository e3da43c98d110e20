import { ConfirmSheet, IconButton, MenuSheet, showToast, useSheet } from '../../../components';
import { useCustomerChanges } from '../hooks/useCustomerChanges';

/** The app bar's button with a manager's actions. `onDeleted` follows a deletion. */
export function CustomerMenu({ customer, onEdit, onDeleted }) {
  const { deleteCustomer } = useCustomerChanges();
  const menu = useSheet();
  const deleteSheet = useSheet();

  // The deletion shows at once, which takes `customer` away; a refusal brings it back.
  async function handleDelete() {
    await deleteCustomer(deleteSheet.value);
    showToast('Customer deleted');
    onDeleted();
  }

  return (
    <>
      {customer && (
        <IconButton icon="ellipsis-horizontal" label="More actions" onPress={() => menu.open(customer)} />
      )}
      <MenuSheet
        {...menu.props}
        title={menu.value?.name}
        actions={[
          { label: 'Edit customer', icon: 'create', onPress: onEdit },
          {
            label: 'Delete customer',
            icon: 'trash',
            isDestructive: true,
            onPress: () => deleteSheet.open(menu.value),
          },
        ]}
      />
      <ConfirmSheet
        {...deleteSheet.props}
        icon="trash"
        title="Delete this customer?"
        subtitle={deleteSheet.value?.name}
        text="Its contacts and activity are deleted too, for everyone."
        confirmLabel="Delete"
        isDestructive
        onConfirm={handleDelete}
      />
    </>
  );
}
