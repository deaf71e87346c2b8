import { useStore } from 'zustand';
import { useClient } from '../providers/client-context';
import type { AppState } from '../store/store';

/** A part of the store. The selector must return the same value while nothing has changed, so no new array or object. */
export function useAppState<Selected>(select: (state: AppState) => Selected): Selected {
  return useStore(useClient().store, select);
}
