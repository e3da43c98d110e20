import { useRecordList } from '../../../api';
import { useChanges } from '../../../offline';
import { useRuntime, useSession } from '../../../runtime';
import { CUSTOMERS, INTERACTIONS } from '../api/resources';
import { belongsToCustomer } from '../lib/filters';
import { compareByLatest } from '../lib/interactions';

export function useInteractions(customerId) {
  return useRecordList({
    ...INTERACTIONS,
    params: { customerId },
    matches: belongsToCustomer,
    compare: compareByLatest,
  });
}

/** `interactions` is the customer's log, latest first. Each change keeps the customer's row in step. */
export function useInteractionChanges(customer, interactions = []) {
  const { createRecord, updateRecord, deleteRecord } = useChanges();
  const { clock } = useRuntime();
  const { member } = useSession();

  function buildPatches(latest) {
    const lastInteraction = latest ? { kind: latest.kind, at: latest.at } : null;
    return [{ entity: CUSTOMERS.entity, id: customer.id, values: { lastInteraction } }];
  }
  const isLatest = (interaction) => interaction.id === interactions[0]?.id;
  const buildLabel = (verb, { kind }) => `${verb} a ${kind} for “${customer.name}”`;

  return {
    createInteraction(input) {
      const values = { ...input, customerId: customer.id, at: new Date(clock.getNow()).toISOString() };
      return createRecord({
        ...INTERACTIONS,
        values,
        preview: { memberId: member.id },
        patches: buildPatches(values),
        label: buildLabel('Add', values),
      });
    },
    updateInteraction: (interaction, values) =>
      updateRecord({
        ...INTERACTIONS,
        record: interaction,
        values,
        patches: isLatest(interaction) ? buildPatches({ ...interaction, ...values }) : [],
        label: buildLabel('Edit', interaction),
      }),
    deleteInteraction: (interaction) =>
      deleteRecord({
        ...INTERACTIONS,
        id: interaction.id,
        patches: isLatest(interaction) ? buildPatches(interactions[1]) : [],
        label: buildLabel('Delete', interaction),
      }),
  };
}
