import {TAG_COLORS} from '../../src/shared/ui/theme';
import type {MedicationPlan} from './generateHistory';

export const DEMO_ACCOUNTS = {
  patient: {email: 'margaret@example.com', displayName: 'Margaret Ellis'},
  caregiver: {email: 'daniel@example.com', displayName: 'Daniel Ellis'},
};

export type DemoRole = keyof typeof DEMO_ACCOUNTS;

// Without a compartment, any lid counts for a dose.
const ONE_TABLET = {
  doseAmount: 1,
  doseUnit: 'tablet',
  compartment: null,
} as const;

export const DEMO_MEDICATIONS: MedicationPlan[] = [
  // Already due when the bench starts, at 06:00.
  {
    ...ONE_TABLET,
    name: 'Levothyroxine',
    strength: '50 mcg',
    colour: TAG_COLORS.purple,
    times: ['06:30'],
  },
  {
    ...ONE_TABLET,
    name: 'Metformin',
    strength: '500 mg',
    colour: TAG_COLORS.blue,
    times: ['08:00', '20:00'],
  },
  {
    ...ONE_TABLET,
    name: 'Atorvastatin',
    strength: '20 mg',
    colour: TAG_COLORS.teal,
    times: ['20:00'],
  },
  {
    ...ONE_TABLET,
    name: 'Vitamin D',
    strength: '1000 IU',
    doseAmount: 2,
    doseUnit: 'capsule',
    colour: TAG_COLORS.orange,
    times: ['13:00'],
    weekdays: [1, 3, 5],
  },
  {
    ...ONE_TABLET,
    name: 'Lisinopril',
    strength: '10 mg',
    colour: TAG_COLORS.green,
    times: ['08:00'],
    activeDayCount: 68,
  },
];
