import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import type {
  VirtualPillbox,
  VirtualPillboxState,
} from '../pillbox/VirtualPillbox';

const STATE_KEY = 'virtualPillbox';

/** Restores the box and saves each later change, so that its bond and log outlive the app's process. */
export const persistPillbox = async (
  pillbox: VirtualPillbox,
): Promise<void> => {
  const storage = createAsyncStorage('lidwell-dev');
  const savedState = await storage.getItem(STATE_KEY);
  if (savedState !== null) {
    pillbox.state.setState(JSON.parse(savedState) as VirtualPillboxState);
  }
  pillbox.state.subscribe(
    state => void storage.setItem(STATE_KEY, JSON.stringify(state)),
  );
};
