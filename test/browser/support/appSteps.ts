import type {WallTime} from '@lidwell/core';
import type {FrameLocator, Locator} from '@playwright/test';

import type {BenchDriver} from './BenchDriver';

type MedicationInput = {name: string; strength?: string; times?: WallTime[]};

export const getButton = (
  phone: FrameLocator,
  name: string | RegExp,
): Locator => phone.getByRole('button', {name, exact: true});

export const getTextField = (phone: FrameLocator, name: string): Locator =>
  phone.getByRole('textbox', {name, exact: true});

export const getTab = (phone: FrameLocator, name: string): Locator =>
  phone.getByRole('tab', {name, exact: true});

/** The row's text includes the dose's status. */
export const getDoseRow = (
  phone: FrameLocator,
  time: WallTime,
  medicationName: string,
): Locator => phone.getByRole('button', {name: `${time}, ${medicationName}`});

export const signIn = async (
  bench: BenchDriver,
  email: string,
  phone = bench.phone,
): Promise<void> => {
  await getTextField(phone, 'E-mail address').fill(email);
  await getButton(phone, 'Send code').click();
  await getTextField(phone, '6-digit code').fill(
    await bench.readSignInCode(email),
  );
  await getButton(phone, 'Sign in').click();
};

/** Ends on the step that offers "Pair pillbox" and "Skip". */
const enterNameAndAllowPermissions = async (
  phone: FrameLocator,
  name: string,
): Promise<void> => {
  await getTextField(phone, 'Your name').fill(name);
  await getButton(phone, 'Continue').click();
  await getButton(phone, 'Allow notifications').click();
  await getButton(phone, 'Allow Bluetooth').click();
};

/** Starts on the pairing instructions. */
export const pairPillbox = async (
  phone: FrameLocator,
  advertisedName = 'Pillbox 0001',
): Promise<void> => {
  await getButton(phone, 'Search for pillbox').click();
  await phone.getByRole('button', {name: advertisedName}).click();
  await getButton(phone, 'Save pillbox').click();
  await getButton(phone, 'Save pillbox').waitFor({state: 'hidden'});
};

/** Takes a new account from Welcome to an empty Today. */
export const setUpPatient = async (
  bench: BenchDriver,
  {
    email = 'ada@example.com',
    name = 'Ada',
    hasPillbox = true,
    phone = bench.phone,
  } = {},
): Promise<void> => {
  await signIn(bench, email, phone);
  await enterNameAndAllowPermissions(phone, name);
  await getButton(phone, hasPillbox ? 'Pair pillbox' : 'Skip').click();
  if (hasPillbox) {
    await pairPillbox(phone);
  }
  await getTab(phone, 'Today').waitFor();
};

/** `value` is `HH:mm` or `YYYY-MM-DD`. */
export const pickDateOrTime = async (
  phone: FrameLocator,
  label: string,
  value: string,
): Promise<void> => {
  await phone.getByRole('button', {name: `${label}, `}).click();
  await phone
    .getByLabel(label, {exact: true})
    .and(phone.locator('input'))
    .fill(value);
  await getButton(phone, 'Done').click();
};

/** Starts on any tab and ends on Today. */
export const addMedication = async (
  phone: FrameLocator,
  {name, strength = '', times = ['08:00']}: MedicationInput,
): Promise<void> => {
  await getTab(phone, 'Medications').click();
  await getButton(phone, /^Add (your first )?medication$/)
    .first()
    .click();
  await getTextField(phone, 'Name').fill(name);
  await getTextField(phone, 'Strength (optional)').fill(strength);
  for (const [index, time] of times.entries()) {
    if (index > 0) {
      await getButton(phone, 'Add a time').click();
    }
    await pickDateOrTime(phone, `Time ${index + 1}`, time);
  }
  await getButton(phone, 'Save').click();
  await getTab(phone, 'Today').click();
};
