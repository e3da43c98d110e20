import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { ActionButton, ConfirmSheet, FormField, FormSheet, showToast, useSheet } from '../../../components';
import { NAME_RULES, requireValue } from '../../../lib/fieldRules';
import { useServices } from '../../../runtime';
import { useSiteActions } from '../hooks/useSites';

/** Edits `site`, or adds one without it. */
export function SiteSheet({ site, ...sheetProps }) {
  const { createSite, updateSite, replaceSecret } = useSiteActions();
  // The ID stays the same for every attempt, so a lost response cannot add the site twice.
  const [newId] = useState(useServices().crypto.createId);
  const form = useForm({ defaultValues: { name: site?.name ?? '' } });
  const replaceSheet = useSheet();

  async function handleReplace() {
    await replaceSecret(site.id);
    showToast('Secret replaced. Set up the site display again.');
  }

  return (
    <>
      <FormSheet
        {...sheetProps}
        form={form}
        icon="location"
        title={site ? 'Edit site' : 'New site'}
        subtitle="A place where people clock in and out"
        submitLabel={site ? 'Save' : 'Add site'}
        onSubmit={(values) => (site ? updateSite(site.id, values) : createSite({ ...values, id: newId }))}
        footer={
          site && (
            <ActionButton
              variant="text"
              tone="danger"
              isCompact
              icon="key-outline"
              label="Lost display? Replace secret"
              onPress={() => replaceSheet.open()}
            />
          )
        }
      >
        <FormField
          form={form}
          name="name"
          label="Site name"
          icon="location-outline"
          placeholder="Main gate"
          rules={requireValue('Enter a name.', NAME_RULES)}
        />
      </FormSheet>
      <ConfirmSheet
        {...replaceSheet.props}
        icon="key"
        title="Replace the secret?"
        subtitle={site?.name}
        text="Every display of this site stops working at once, and has to be set up again. Earlier scans that still wait on phones will count."
        confirmLabel="Replace secret"
        isDestructive
        onConfirm={handleReplace}
      />
    </>
  );
}
