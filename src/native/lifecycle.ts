import {AppState} from 'react-native';

import type {AppLifecycle} from '../app/services';

export const lifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState !== 'background',
  subscribe: listener => {
    const subscription = AppState.addEventListener('change', state => {
      // iOS is `inactive` under a permission or pairing prompt. That is not the background,
      // but the return to `active` is reported, because a permission may have changed.
      if (state === 'active' || state === 'background') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
};
