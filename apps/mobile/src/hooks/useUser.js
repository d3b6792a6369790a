import { useStore } from 'zustand';
import { useSession } from '../context/AuthContext.js';

/** Returns the signed-in user: `{ id, email, displayName, units, handicap }`. */
export function useUser() {
  return useStore(useSession().profileStore.store, (state) => state.user);
}
