import {setImmediate as waitForImmediate} from 'node:timers/promises';

import type {AccountSession} from '../../src/features/session/AccountSession';
import type {VirtualPillbox} from '../pillbox/VirtualPillbox';
import type {VirtualPhone} from '../standIns/VirtualPhone';

/** Drives the pairing flow as the screen does. Returns false if the box could not be paired. */
export const pairPillbox = async (
  session: AccountSession,
  phone: VirtualPhone,
  pillbox: VirtualPillbox,
): Promise<boolean> => {
  const flow = session.pillbox.createPairingFlow();
  pillbox.setPairingMode(true);
  await flow.startScan();
  await waitForImmediate();
  await flow.selectPillbox(phone.radio.getBleId(pillbox));
  await flow.save('');
  const isPaired = flow.state.getState().step === 'paired';
  flow.close();
  return isPaired;
};
