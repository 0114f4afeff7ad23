import {Platform} from 'react-native';

import {LidwellApp} from '../../src/app/LidwellApp';
import type {Permissions} from '../../src/app/services';
import {createBlePlxLink} from '../../src/features/pillbox/blePlx/createBlePlxLink';
import {createNativeServices} from '../../src/native/createNativeServices';
import {permissions} from '../../src/native/permissions';
import {startNativeRuntime} from '../../src/native/startNativeRuntime';
import {systemClock} from '../../src/shared/clock';
import {VirtualPillbox} from '../pillbox/VirtualPillbox';
import {VirtualRadio} from '../pillbox/VirtualRadio';
import {LidControl} from './LidControl';
import {persistPillbox} from './persistPillbox';

/**
 * Grants Bluetooth, which a simulator reports as unavailable. Every connection asks
 * first, so waiting here keeps the app from meeting a box that is not restored yet.
 */
const createDevPermissions = (pillboxRestored: Promise<void>): Permissions => {
  const grantBluetooth = () => pillboxRestored.then(() => 'granted' as const);
  return {
    ...permissions,
    getStatus: kind =>
      kind === 'bluetooth' ? grantBluetooth() : permissions.getStatus(kind),
    request: kind =>
      kind === 'bluetooth' ? grantBluetooth() : permissions.request(kind),
  };
};

/** Starts the runtime on the phone's services and a virtual pillbox, and returns the root component. */
export const startDevApp = () => {
  const pillbox = new VirtualPillbox(systemClock);
  const radio = new VirtualRadio(systemClock, [pillbox], {
    platform: Platform.OS === 'android' ? 'android' : 'ios',
  });
  const runtime = startNativeRuntime(runBackgroundSync => ({
    ...createNativeServices(runBackgroundSync),
    pillboxLink: createBlePlxLink({
      createManager: radio.createManager,
      clock: systemClock,
    }),
    permissions: createDevPermissions(persistPillbox(pillbox)),
  }));

  return function DevApp() {
    return (
      <>
        <LidwellApp runtime={runtime} />
        <LidControl pillbox={pillbox} radio={radio} />
      </>
    );
  };
};
