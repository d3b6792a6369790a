import { profileChangesSchema } from '@pipit/domain/accounts';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { STAGES } from './outbox/index.js';

const PROFILE_KEY = 'profile';

function buildChangeEntry([field, value]) {
  return {
    key: `updateProfile:${field}`,
    operation: 'updateProfile',
    groupId: PROFILE_KEY,
    stage: STAGES.content,
    request: { method: 'patch', url: '/me', data: { [field]: value } },
    label: 'A change to your profile',
  };
}

/** Opens the signed-in user's profile. `store` holds `{ user }`, and changes apply offline too. */
export async function openProfileStore({ api, recordStore, outbox }, signedInUser) {
  const storedUser = await recordStore.readRecord(PROFILE_KEY);
  const store = createStore(() => ({ user: { ...signedInUser, ...storedUser } }));
  const mutex = new Mutex();

  function updateProfile(input) {
    return mutex.runExclusive(async () => {
      const changes = profileChangesSchema.parse(input);
      const user = { ...store.getState().user, ...changes };
      await outbox.enqueue({
        entries: Object.entries(changes).map(buildChangeEntry),
        records: { [PROFILE_KEY]: user },
      });
      store.setState({ user });
    });
  }

  /** Takes the server's profile, unless the phone has a change that the response may predate. */
  async function refreshProfile() {
    const syncedUser = outbox.hasGroupEntries(PROFILE_KEY) ? null : store.getState().user;
    const user = await api.get('/me');
    await mutex.runExclusive(async () => {
      if (store.getState().user === syncedUser) {
        await recordStore.cacheRecords({ [PROFILE_KEY]: user });
        store.setState({ user });
      }
    });
  }

  return { store, updateProfile, refreshProfile };
}
