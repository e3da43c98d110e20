import { ApiError } from '../api/ApiError';
import { matchEntities } from '../api/queryClient';
import { getLatestSyncedAt } from '../api/recordCache';
import { findNextChange } from './changeOrder';
import { createChangeSender } from './changeSender';
import { ChangeStatus, isWaiting } from './changeStatus';
import { QUEUE_FORMAT_VERSION } from './queueStorage';

/** How long a form waits for the server's answer before it treats the change as saved on the phone. */
const ANSWER_TIMEOUT_MS = 4000;
const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;
const STORAGE_FULL_BODY = {
  message: 'This phone’s storage is full, so nothing was saved. Free some space and try again.',
};

/** The one path of every write that works offline: stored first, then sent in order, one at a time. */
export function createQueue({ api, queryClient, store, changeStore, clock, createId }) {
  const sendChange = createChangeSender({ api, queryClient, changeStore, clock, createId });
  const waitersById = new Map();
  let lastSequence = 0;
  let isFlushing = false;
  let retryTimer;
  let retryDelay = MIN_RETRY_DELAY_MS;

  const isOnline = () => store.getState().network.isOnline;

  /**
   * Resolves to `{ isSent: true, record }`, or to `{ isSent: false }` if the change waits on the phone.
   * Rejects with an `ApiError` if the server refuses it at once, or if it cannot be stored.
   */
  async function submit(request) {
    lastSequence = Math.floor(Math.max(lastSequence, changeStore.list().at(-1)?.sequence ?? 0)) + 1;
    const change = {
      ...request,
      patches: request.patches.map((patch) => ({
        ...patch,
        syncedAt: getLatestSyncedAt(queryClient, patch.entity),
      })),
      formatVersion: QUEUE_FORMAT_VERSION,
      id: createId(),
      sequence: lastSequence,
      memberId: store.getState().auth.member.id,
      createdAt: new Date(clock.getNow()).toISOString(),
      status: ChangeStatus.Queued,
    };
    await changeStore.save(change).catch(() => {
      throw new ApiError(0, STORAGE_FULL_BODY);
    });
    if (!isOnline()) return { isSent: false };

    const answer = new Promise((resolve) => {
      waitersById.set(change.id, {
        resolve,
        timer: setTimeout(() => settleWaiter(change.id, {}), ANSWER_TIMEOUT_MS),
      });
    });
    flush();
    const outcome = await answer;
    if (outcome.error?.isRefusal) throw outcome.error;
    return 'record' in outcome ? { isSent: true, record: outcome.record } : { isSent: false };
  }

  function settleWaiter(changeId, outcome) {
    const waiter = waitersById.get(changeId);
    waitersById.delete(changeId);
    clearTimeout(waiter?.timer);
    waiter?.resolve(outcome);
  }

  // Stopping the timer guarantees that the form still waits when the refusal is handed to it.
  function claimRefusal(changeId) {
    clearTimeout(waitersById.get(changeId)?.timer);
    return waitersById.has(changeId);
  }

  /** Sends until nothing can be sent. Returns true if something is left to try again later. */
  async function sendWaitingChanges(touchedEntities) {
    const failedIds = new Set();
    while (isOnline()) {
      const change = findNextChange(changeStore.list(), failedIds);
      if (!change) break;
      const outcome = await sendChange(change, () => claimRefusal(change.id));
      settleWaiter(change.id, outcome);
      if (outcome.error?.isOutage) return true;
      change.entities.forEach((entity) => touchedEntities.add(entity));
      if (outcome.isPostponed || (outcome.error && !outcome.error.isRefusal)) failedIds.add(change.id);
    }
    return failedIds.size > 0;
  }

  async function reloadScreens(entities) {
    const sentChanges = changeStore.list().filter((change) => change.status === ChangeStatus.Sent);
    await queryClient.invalidateQueries(matchEntities(entities));
    changeStore.forget(sentChanges);
  }

  async function flush() {
    if (isFlushing) return;
    isFlushing = true;
    clearTimeout(retryTimer);
    const touchedEntities = new Set();
    // If storage fails, the change stays queued, and the server recognises the replay.
    const shouldRetry = await sendWaitingChanges(touchedEntities).catch(() => true);
    isFlushing = false;
    [...waitersById.keys()].forEach((changeId) => settleWaiter(changeId, {}));
    if (shouldRetry) retryTimer = setTimeout(flush, retryDelay);
    retryDelay = shouldRetry ? Math.min(retryDelay * 2, MAX_RETRY_DELAY_MS) : MIN_RETRY_DELAY_MS;
    if (touchedEntities.size > 0) await reloadScreens([...touchedEntities]);
  }

  /** Queues `change` again, with `extraBody` added to its body. */
  async function retry(change, extraBody) {
    const body = extraBody ? { ...change.body, ...extraBody } : change.body;
    await changeStore.save({ ...change, body, status: ChangeStatus.Queued, error: undefined });
    await flush();
  }

  /** Gives up a waiting change, or dismisses the notice of one that has ended. */
  async function discard(change) {
    if (isWaiting(change)) await changeStore.refuseDependents(change);
    await changeStore.remove(change);
    await flush();
  }

  return { submit, flush, retry, discard, stop: () => clearTimeout(retryTimer) };
}
