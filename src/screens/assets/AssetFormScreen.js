import { useState } from 'react';
import { useForm } from 'react-hook-form';

import {
  DateField,
  FieldFrame,
  FormField,
  FormScreen,
  QueryContent,
  Screen,
  SegmentedControl,
  SelectField,
} from '../../components';
import { KIND_OPTIONS, STATUS_OPTIONS, useAsset, useAssetChanges } from '../../features/asset';
import { NAME_RULES, requireValue } from '../../lib/fieldRules';

const NEW_ASSET = { name: '', tag: null, kind: 'vehicle', status: 'available', serviceDue: null };

function KindField({ value, onChange }) {
  return (
    <FieldFrame label="Kind">
      <SegmentedControl isOnBackground options={KIND_OPTIONS} value={value} onChange={onChange} />
    </FieldFrame>
  );
}

function AssetForm({ initialAsset }) {
  // Edits are compared with the asset as it was when the form opened, so others' changes are kept.
  const [asset] = useState(initialAsset);
  const { createAsset, updateAsset } = useAssetChanges();
  const { name, tag, kind, status, serviceDue } = asset ?? NEW_ASSET;
  const form = useForm({ defaultValues: { name, tag: tag ?? '', kind, status, serviceDue } });

  function handleSubmit(input) {
    const values = { ...input, name: input.name.trim(), tag: input.tag.trim() || null };
    return asset ? updateAsset(asset, values) : createAsset(values);
  }

  return (
    <FormScreen title={asset ? 'Edit asset' : 'New asset'} form={form} onSubmit={handleSubmit}>
      <FormField
        form={form}
        name="name"
        label="Name"
        placeholder="Tipper truck"
        rules={requireValue('Enter a name.', NAME_RULES)}
      />
      <FormField form={form} name="kind" as={KindField} />
      <FormField
        form={form}
        name="tag"
        label="Tag or number plate"
        kind="code"
        isOptional
        rules={NAME_RULES}
      />
      <FormField form={form} name="status" as={SelectField} label="Status" options={STATUS_OPTIONS} />
      <FormField
        form={form}
        name="serviceDue"
        as={DateField}
        label="Next service"
        hint="Managers are reminded a week before."
        isOptional
      />
    </FormScreen>
  );
}

export function AssetFormScreen({ route }) {
  const id = route.params?.id;
  const query = useAsset(id);
  if (!id || query.data) return <AssetForm initialAsset={query.data} />;
  return (
    <Screen title="Edit asset" kind="close" query={query} subject="this asset">
      <QueryContent query={query} />
    </Screen>
  );
}
