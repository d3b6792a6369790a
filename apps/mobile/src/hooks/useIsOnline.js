import { useStore } from 'zustand';
import { useSession } from '../context/AuthContext.js';

export function useIsOnline() {
  return useStore(useSession().deviceState.store, (state) => state.isOnline);
}
