import {SECOND_MS} from '@lidwell/core';

import {PillboxError, type RadioState} from '../PillboxLink';
import type {BleClient} from './BleClient';
import {RADIO_STATES} from './errorMapping';
import type {OperationScope} from './OperationScope';

const RADIO_STATE_TIMEOUT_MS = 5 * SECOND_MS;

/** Rejects unless the radio is ready. On iOS, a new manager fails every operation until its state is known. */
export const waitForRadio = async (
  manager: BleClient,
  scope: OperationScope,
): Promise<void> => {
  const readKnownState = () =>
    new Promise<RadioState>(resolve => {
      const subscription = manager.onStateChange(bleState => {
        const knownState = RADIO_STATES[bleState];
        if (knownState) {
          resolve(knownState);
        }
      }, true);
      scope.addSubscription(subscription);
    });

  const state = await scope.runOperation(
    'read radio state',
    RADIO_STATE_TIMEOUT_MS,
    readKnownState,
  );
  if (state !== 'ready') {
    throw new PillboxError(state, `radio state is ${state}, expected ready`);
  }
};
