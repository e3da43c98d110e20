import { ApiError } from '../api/ApiError';
import { writePatch } from '../api/recordCache';
import { ChangeStatus } from './changeStatus';

const omitFields = (values, fields) =>
  Object.fromEntries(Object.entries(values).filter(([field]) => !(field in fields)));

/** Returns the part of a lost update that no later edit touched, or null if there is none. */
function getRemainder(change, lostFields) {
  const previousValues = omitFields(change.body.previousValues ?? {}, lostFields);
  if (Object.keys(previousValues).length === 0) return null;
  const [patch] = change.patches;
  return {
    ...change,
    body: { ...omitFields(change.body, lostFields), previousValues },
    patches: [{ ...patch, values: omitFields(patch.values, lostFields) }],
  };
}

/**
 * Returns `sendChange(change, claimRefusal)`, which sends one change and stores what became of it. It
 * resolves to `{ record }` or `{ error, isPostponed }`. If `claimRefusal()` is true, a form is waiting and shows
 * the refusal itself, so the change leaves the queue without a notice.
 */
export function createChangeSender({ api, queryClient, changeStore, clock, createId }) {
  const addNotice = (change, status) =>
    changeStore.save({ ...change, id: createId(), sequence: change.sequence + 0.5, status });

  async function handleSuccess(change, record) {
    const { overwroteEdit, ...savedValues } = record || {};
    // An answer can nest a record that it affected under that record's entity name.
    const patches = change.patches.map((patch) => {
      const saved = [savedValues, savedValues[patch.entity]].find((values) => values?.id === patch.id);
      return saved ? { ...patch, values: saved, syncedAt: undefined } : patch;
    });
    patches.forEach((patch) => writePatch(queryClient, patch));
    await changeStore.markSent({ ...change, patches });
    if (overwroteEdit) await addNotice(change, ChangeStatus.Overwrote);
    return { record };
  }

  async function handleLostEdit(change, { current, fields }) {
    writePatch(queryClient, { entity: change.entities[0], id: change.recordId, values: current });
    const remainder = getRemainder(change, fields ?? change.body);
    await addNotice(change, ChangeStatus.Replaced);
    await (remainder ? changeStore.save(remainder) : changeStore.remove(change));
    return { record: current };
  }

  async function handleRefusal(change, error, isAwaited) {
    const details = { code: error.code, message: error.message, conflicts: error.conflicts };
    if (!isAwaited && error.code === change.confirmation?.errorCode) {
      await changeStore.save({ ...change, status: ChangeStatus.NeedsConfirmation, error: details });
      return;
    }
    await changeStore.refuseDependents(change);
    await (isAwaited
      ? changeStore.remove(change)
      : changeStore.save({ ...change, status: ChangeStatus.Refused, error: details }));
  }

  return async function sendChange(change, claimRefusal) {
    const { memberId, method, url, body } = change;
    const sentAt = clock.getNow();
    let record;
    try {
      record = await api.request({ memberId, method, url, data: body });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      // The record is gone, as the user asked; an earlier attempt may have lost only its response.
      if (method === 'DELETE' && error.code === 'not_found') return handleSuccess(change, undefined);
      if (error.code === 'edit_conflict') return handleLostEdit(change, error);
      const mayPassLater = error.code === change.grace?.errorCode && sentAt < change.grace?.until;
      if (mayPassLater && !claimRefusal()) return { error, isPostponed: true };
      if (error.isRefusal) await handleRefusal(change, error, claimRefusal());
      else if (!error.isOutage)
        await changeStore.save({ ...change, status: ChangeStatus.Failed, error: { message: error.message } });
      return { error };
    }
    return handleSuccess(change, record);
  };
}
