import { changesRemoved, changeStored, queueLoaded } from '../store/queueSlice';
import { listDependents } from './changeOrder';
import { ChangeStatus } from './changeStatus';
import { deleteChange, loadChanges, saveChange } from './queueStorage';

/** Keeps the queue's copy in Redux equal to its copy in storage. Storage is always written first. */
export function createChangeStore({ store, cacheStorage }) {
  const list = () => store.getState().queue;

  // A request can end after its member has signed out.
  function show(change) {
    if (store.getState().auth.member?.id === change.memberId) store.dispatch(changeStored(change));
  }

  async function save(change) {
    await saveChange(change, cacheStorage.clear);
    show(change);
  }

  async function remove(change) {
    await deleteChange(change);
    store.dispatch(changesRemoved([change.id]));
  }

  async function markSent(change) {
    await deleteChange(change);
    show({ ...change, status: ChangeStatus.Sent });
  }

  async function refuseDependents(change) {
    const error = { message: `This needed “${change.label}”, which wasn’t saved.` };
    for (const dependent of listDependents(list(), change)) {
      await save({ ...dependent, status: ChangeStatus.Refused, error });
    }
  }

  return {
    list,
    save,
    remove,
    markSent,
    refuseDependents,
    load: async (memberId) => store.dispatch(queueLoaded(await loadChanges(memberId))),
    forget: (changes) => store.dispatch(changesRemoved(changes.map((change) => change.id))),
  };
}
