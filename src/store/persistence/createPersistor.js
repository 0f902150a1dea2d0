import { createCoalescingRunner } from '../../utils/coalesce';
import { selectHasStorageError, storageWriteSettled } from '../device';
import { computeStorageChanges } from './changes';
import { buildKey, CURSOR_SLICE, PREFERENCES_KEY } from './layout';

/** Writes each change of the store to `storage`, one write at a time. */
export function createPersistor(store, storage) {
  const runWriteTask = createCoalescingRunner();
  let observedState = store.getState();
  let savedPreferences = observedState.preferences;
  // { id, savedState, finalState }, or null while signed out.
  let account = null;

  async function writePreferences() {
    const { preferences } = store.getState();
    if (preferences !== savedPreferences) {
      await storage.setMany({ [PREFERENCES_KEY]: JSON.stringify(preferences) });
      savedPreferences = preferences;
    }
  }

  async function writeAccount(target) {
    const state = target.finalState ?? store.getState();
    const { entries, removedKeys } = computeStorageChanges(
      target.id,
      target.savedState,
      state,
    );
    if (Object.keys(entries).length > 0) {
      await storage.setMany(entries);
    }
    if (removedKeys.length > 0) {
      await storage.removeMany(removedKeys);
    }
    // Last, so that an interrupted write repeats part of a sync instead of skipping it.
    if (state[CURSOR_SLICE] !== target.savedState[CURSOR_SLICE]) {
      await storage.setMany({
        [buildKey(target.id, CURSOR_SLICE)]: JSON.stringify(
          state[CURSOR_SLICE],
        ),
      });
    }
    target.savedState = state;
  }

  async function writeChanges() {
    let isSuccess = true;
    try {
      if (account) {
        await writeAccount(account);
      }
      await writePreferences();
    } catch {
      // `savedState` has not moved, so the next write includes these changes again.
      isSuccess = false;
    }
    if (selectHasStorageError(store.getState()) === isSuccess) {
      store.dispatch(storageWriteSettled({ isSuccess }));
    }
    return isSuccess;
  }

  /** Resolves with whether everything dispatched so far is in storage. */
  const flush = () => runWriteTask(writeChanges);

  store.subscribe(() => {
    if (store.getState() !== observedState) {
      observedState = store.getState();
      flush();
    }
  });

  return {
    flush,

    /** Call it when the store holds exactly what is stored for the account. */
    startAccount(id) {
      account = { id, savedState: store.getState(), finalState: null };
    },

    /** Writes the account's state as it is now and ignores later changes. */
    async stopAccount() {
      const stoppedAccount = account;
      if (stoppedAccount) {
        stoppedAccount.finalState ??= store.getState();
        await flush();
        account = account === stoppedAccount ? null : account;
      }
    },
  };
}
