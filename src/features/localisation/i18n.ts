import 'intl-pluralrules';

import {createInstance} from 'i18next';

import auth from './en/auth.json';
import caregivers from './en/caregivers.json';
import common from './en/common.json';
import csv from './en/csv.json';
import doses from './en/doses.json';
import history from './en/history.json';
import medications from './en/medications.json';
import onboarding from './en/onboarding.json';
import pillbox from './en/pillbox.json';
import reminders from './en/reminders.json';
import settings from './en/settings.json';
import today from './en/today.json';

const en = {
  auth,
  caregivers,
  common,
  csv,
  doses,
  history,
  medications,
  onboarding,
  pillbox,
  reminders,
  settings,
  today,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: ['common', ...Exclude<keyof typeof en, 'common'>[]];
    resources: typeof en;
  }
}

export const i18n = createInstance();

// Synchronous, because a background wake-up formats reminders before any screen mounts.
void i18n.init({
  lng: 'en',
  resources: {en},
  defaultNS: 'common',
  initAsync: false,
  interpolation: {escapeValue: false},
});
