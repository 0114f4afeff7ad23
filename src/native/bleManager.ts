import {BleManager} from 'react-native-ble-plx';

const RESTORE_STATE_IDENTIFIER = 'com.lidwell.app.pillbox';

/** On iOS this shows the Bluetooth prompt, so call it only once the radio is needed. */
export const createBleManager = (onStateRestored: () => void): BleManager =>
  new BleManager({
    restoreStateIdentifier: RESTORE_STATE_IDENTIFIER,
    restoreStateFunction: restoredState => {
      // It is null unless iOS relaunched the app for a Bluetooth event.
      if (restoredState !== null) {
        onStateRestored();
      }
    },
  });
