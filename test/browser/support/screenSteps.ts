import type {FrameLocator} from '@playwright/test';

import {
  addMedication,
  getButton,
  getTab,
  getTextField,
  setUpPatient,
  signIn,
} from './appSteps';
import type {BenchDriver} from './BenchDriver';

/** Screens below the top of the stack stay mounted, so text is matched only where it is visible. */
export const getText = (phone: FrameLocator, text: string | RegExp) =>
  phone.getByText(text).filter({visible: true});

export const getHeading = (phone: FrameLocator, name: string) =>
  phone.getByRole('heading', {name, exact: true});

export const getRadio = (phone: FrameLocator, name: string) =>
  phone.getByRole('radio', {name, exact: true});

export const getSheetButton = (phone: FrameLocator, name: string | RegExp) =>
  phone.getByRole('dialog').getByRole('button', {name, exact: true});

export const goBack = (phone: FrameLocator) => getButton(phone, 'Back').click();

export const openSetting = async (phone: FrameLocator, title: string) => {
  await getTab(phone, 'Settings').click();
  await getButton(phone, new RegExp(`^${title}`)).click();
};

export const openMedication = async (phone: FrameLocator, name: string) => {
  await getTab(phone, 'Medications').click();
  await getButton(phone, new RegExp(`^${name}`)).click();
};

/** Ada, with a paired box and Metformin 500 mg at 08:00 and 20:00. */
export const setUpMetforminPatient = async (bench: BenchDriver) => {
  await setUpPatient(bench);
  await addMedication(bench.phone, {
    name: 'Metformin',
    strength: '500 mg',
    times: ['08:00', '20:00'],
  });
};

/** Starts on Caregivers, and returns the code from the clipboard. */
export const copyInviteCode = async ({phone, phonePanel}: BenchDriver) => {
  await getButton(phone, 'Create invite code').click();
  await getButton(phone, 'Copy code').click();
  return phonePanel.card.getByRole('code').innerText();
};

/** Ben signs up on the second phone and follows the patient. The first phone ends on Today. */
export const setUpCaregiver = async (bench: BenchDriver) => {
  const {phone, secondPhone} = bench;
  await openSetting(phone, 'Caregivers');
  const inviteCode = await copyInviteCode(bench);
  await goBack(phone);
  await getTab(phone, 'Today').click();

  await bench.openSecondPhone();
  await signIn(bench, 'ben@example.com', secondPhone);
  await getTextField(secondPhone, 'Your name').fill('Ben');
  for (const name of [
    'Continue',
    'Allow notifications',
    'I only follow someone',
  ]) {
    await getButton(secondPhone, name).click();
  }
  await getTextField(secondPhone, 'Invite code').fill(inviteCode.toLowerCase());
  await getButton(secondPhone, 'Follow').click();
  await getButton(secondPhone, /^Ada/).waitFor();
};

export const getNextReminderInstant = async ({phonePanel}: BenchDriver) =>
  (await phonePanel.listScheduledNotifications())[0]?.at;
