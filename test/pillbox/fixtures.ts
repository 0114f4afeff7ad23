import {getInstant} from '../../core/test/builders';
import type {RadioSettings} from '../../dev/pillbox/radioSettings';
import {
  VirtualPillbox,
  type VirtualPillboxState,
} from '../../dev/pillbox/VirtualPillbox';
import {VirtualClock} from '../../dev/standIns/VirtualClock';
import {TestPhone} from './TestPhone';

export const PLATFORMS = ['android', 'ios'] as const;

export const NO_RESOURCES = {
  timerCount: 0,
  radioListenerCount: 0,
  lifecycleListenerCount: 0,
  connectionCount: 0,
  pendingConnectCount: 0,
};

type PhoneOptions = Partial<RadioSettings> & {
  pillboxState?: Partial<VirtualPillboxState>;
};

/** Starts the app at 05:00, with an unpaired box in range. */
export const createPhone = async ({
  pillboxState,
  ...settings
}: PhoneOptions = {}) => {
  const clock = new VirtualClock(getInstant('05:00'));
  const pillbox = new VirtualPillbox(clock, {logId: 1, ...pillboxState});
  const phone = new TestPhone(clock, pillbox, settings);
  await phone.startApp();
  return phone;
};

export const createPairedPhone = async (options: PhoneOptions = {}) => {
  const phone = await createPhone(options);
  await phone.pairPillbox();
  return phone;
};

/** The paired box is out of range and holds `openingCount` unread openings. */
export const createPhoneWithBacklog = async (
  platform: RadioSettings['platform'],
  openingCount: number,
) => {
  const phone = await createPairedPhone({platform});
  await phone.setInRange(false);
  await phone.openLid(openingCount);
  return phone;
};
