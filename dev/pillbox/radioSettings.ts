import type {BleState} from '../../src/features/pillbox/blePlx/BleClient';

export type PageFault = 'repeat' | 'drop' | 'garbage' | 'hang';

/** JSON-serialisable. */
export type RadioSettings = {
  platform: 'android' | 'ios';
  /** Identifies this phone in a box's bonds. */
  phoneId: string;
  bluetoothState: BleState;
  /** Android 11 and older cannot scan without it. */
  isLocationEnabled: boolean;
  outOfRangeSerials: string[];
  /** The user's answer to the system's pairing prompt. */
  acceptsBondPrompt: boolean;
  /** How many of the next connection requests fail. */
  failingConnectCount: number;
  /** Happens once, at the next read of Page. */
  pageFault: PageFault | null;
  /** The link drops once, at the next read of Status. Pairing reads Status but no Page. */
  dropsAtNextStatusRead: boolean;
  /** The duration of each read and write. */
  latencyMs: number;
};

export const DEFAULT_RADIO_SETTINGS: RadioSettings = {
  platform: 'android',
  phoneId: 'phone-1',
  bluetoothState: 'PoweredOn',
  isLocationEnabled: true,
  outOfRangeSerials: [],
  acceptsBondPrompt: true,
  failingConnectCount: 0,
  pageFault: null,
  dropsAtNextStatusRead: false,
  latencyMs: 0,
};
