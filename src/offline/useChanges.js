import { useMemo } from 'react';

import { useRuntime } from '../runtime/RuntimeContext';

const isSameValue = (first, second) => JSON.stringify(first ?? null) === JSON.stringify(second ?? null);

/**
 * The writes that work offline. Each resolves to `{ isSent, record }`, where `record` is the server's
 * answer if `isSent`, and rejects with an `ApiError` if the server refuses at once.
 *
 * All take:
 * - `entity`, and `path` (such as `/tasks`)
 * - `label`: the change in the user's words, for Waiting changes
 * - `patches`: its effects on other records, such as a project's progress
 * - `confirmation`: `{ errorCode, body, label }`; with that error, the change waits until the user sends it
 *   again with `body` added
 * - `grace`: `{ errorCode, until }`; before the instant `until` (Unix milliseconds), that error only
 *   postpones a change that has been waiting
 *
 * `preview` holds the fields that the server would add to `values`, to show until it has answered.
 */
export function useChanges() {
  const { queue, clock, services } = useRuntime();

  return useMemo(() => {
    const getTimestamp = () => new Date(clock.getNow()).toISOString();

    /** For a write that is not a plain create, update or delete. The server must tolerate a replay. */
    function submitChange({ entity, method = 'POST', patches = [], ...change }) {
      const entities = [...new Set([entity, ...patches.map((patch) => patch.entity)])];
      return queue.submit({ ...change, method, patches, entities });
    }

    /** Also resolves with the new record's `id`, which `values.id` can preset. */
    async function createRecord({ entity, path, values, preview, patches = [], ...change }) {
      const id = values.id ?? services.crypto.createId();
      const patch = {
        entity,
        id,
        base: {},
        values: { id, updatedAt: getTimestamp(), ...values, ...preview },
      };
      const request = { entity, url: path, body: { ...values, id }, recordId: id, createdId: id };
      return { id, ...(await submitChange({ ...change, ...request, patches: [patch, ...patches] })) };
    }

    /** `record` is the record as the user saw it. Only the `values` that differ from it are sent. */
    async function updateRecord({
      entity,
      path,
      record,
      values,
      preview,
      patches = [],
      extraBody,
      ...change
    }) {
      const fields = Object.keys(values).filter((field) => !isSameValue(values[field], record[field]));
      if (fields.length === 0) return { isSent: true, record };
      const pickFields = (source) =>
        Object.fromEntries(fields.map((field) => [field, source[field] ?? null]));
      const { isPendingSync, ...base } = record;
      const patch = { entity, id: record.id, base, values: { ...pickFields(values), ...preview } };
      const body = {
        ...pickFields(values),
        ...extraBody,
        previousValues: pickFields(record),
        updatedAt: getTimestamp(),
      };
      const request = { entity, method: 'PATCH', url: `${path}/${record.id}`, body, recordId: record.id };
      return submitChange({ ...change, ...request, patches: [patch, ...patches] });
    }

    function deleteRecord({ entity, path, id, patches = [], ...change }) {
      const request = { entity, method: 'DELETE', url: `${path}/${id}`, recordId: id };
      return submitChange({ ...change, ...request, patches: [{ entity, id, isDeleted: true }, ...patches] });
    }

    return { createRecord, updateRecord, deleteRecord, submitChange };
  }, [clock, queue, services]);
}
