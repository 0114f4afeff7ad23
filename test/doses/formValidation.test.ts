import {
  emailField,
  inviteCodeField,
  markFormSchema,
  medicationFormSchema,
  settingsFormSchema,
  signInCodeField,
} from '@lidwell/core';

import {buildMedication, buildSchedule} from '../../core/test/builders';
import {getValidationMessage} from '../../src/features/forms/validationMessages';
import {
  createDefaultFormValues,
  toFormValues,
} from '../../src/features/medications/medicationForm';

const MEDICATION_VALUES = {
  ...createDefaultFormValues('2027-01-11', []),
  name: 'Metformin',
};
const SETTINGS_VALUES = {
  leadMinutes: '0',
  repeatMinutes: 15,
  earlyWindowMin: '60',
  onTimeWindowMin: '60',
  lateWindowMin: '180',
};

const getFirstError = (schema, values) => {
  const issue = schema.safeParse(values, {error: getValidationMessage}).error
    ?.issues[0];
  return issue && `${issue.path.join('.')}: ${issue.message}`;
};

describe('the medication form', () => {
  test.each([
    ['1,5', 1.5],
    ['1.5', 1.5],
    ['.5', 0.5],
    [',5', 0.5],
    [' 2 ', 2],
    ['0,125', 0.125],
    ['1000', 1000],
  ])('reads the amount "%s" as %d', (doseAmount, expected) => {
    expect(
      medicationFormSchema.parse({...MEDICATION_VALUES, doseAmount}).doseAmount,
    ).toBe(expected);
  });

  test.each([
    [
      {doseAmount: '1,000'},
      'doseAmount: This could be read as a thousands number or as a decimal.',
    ],
    [
      {doseAmount: '1.000'},
      'doseAmount: This could be read as a thousands number or as a decimal.',
    ],
    [{doseAmount: '0'}, 'doseAmount: Enter a number above 0.'],
    [{doseAmount: '-1'}, 'doseAmount: Enter a number above 0.'],
    [{doseAmount: '1.2.3'}, 'doseAmount: Enter a number, such as 1 or 1.5.'],
    [{doseAmount: ''}, "doseAmount: This can't be empty."],
    [{name: '  '}, "name: This can't be empty."],
    [{name: 'x'.repeat(61)}, 'name: Use 60 characters or fewer.'],
    [{compartment: '29'}, 'compartment: Enter 28 or less.'],
    [{compartment: '1.5'}, 'compartment: Enter a whole number.'],
    [{times: ['08:00', '08:00']}, 'times: The same time is listed twice.'],
    [{weekdays: []}, 'weekdays: Choose at least one.'],
    [
      {endDate: '2027-01-10'},
      "endDate: The end date can't be before the start date.",
    ],
  ])('refuses %j', (overrides, expectedError) => {
    expect(
      getFirstError(medicationFormSchema, {...MEDICATION_VALUES, ...overrides}),
    ).toContain(expectedError);
  });

  test('accepts a stored amount of 1.125 when it is edited', () => {
    const formValues = toFormValues({
      ...buildMedication({doseAmount: 1.125}),
      schedule: buildSchedule({doseAmount: 1.125}),
    });
    expect(medicationFormSchema.parse(formValues).doseAmount).toBe(1.125);
  });
});

describe('rule 18: limits', () => {
  test.each([
    [{earlyWindowMin: '241'}, 'earlyWindowMin: Enter 240 or less.'],
    [
      {earlyWindowMin: '9', leadMinutes: '10'},
      "earlyWindowMin: This can't be less than how early you are reminded.",
    ],
    [{onTimeWindowMin: '4'}, 'onTimeWindowMin: Enter 5 or more.'],
    [
      {onTimeWindowMin: '241', lateWindowMin: '300'},
      'onTimeWindowMin: Enter 240 or less.',
    ],
    [
      {lateWindowMin: '60'},
      'lateWindowMin: This must be more than the on-time minutes.',
    ],
    [{lateWindowMin: '721'}, 'lateWindowMin: Enter 720 or less.'],
    [{leadMinutes: '31'}, 'leadMinutes: Enter 30 or less.'],
    [
      {
        leadMinutes: '30',
        earlyWindowMin: '30',
        onTimeWindowMin: '5',
        lateWindowMin: '6',
      },
      undefined,
    ],
    [
      {earlyWindowMin: '240', onTimeWindowMin: '240', lateWindowMin: '720'},
      undefined,
    ],
  ])('%j gives the error %s', (overrides, expectedError) => {
    expect(
      getFirstError(settingsFormSchema, {...SETTINGS_VALUES, ...overrides}),
    ).toBe(expectedError);
  });
});

test.each([
  [{kind: 'taken', note: ' '}, "note: This can't be empty."],
  [{kind: 'skipped', note: ' '}, undefined],
  [
    {kind: 'skipped', note: 'x'.repeat(201)},
    'note: Use 200 characters or fewer.',
  ],
])('the mark form checks its note (case %#)', (values, expectedError) => {
  expect(getFirstError(markFormSchema, values)).toBe(expectedError);
});

test.each([
  [' Ann@Example.COM ', 'ann@example.com', emailField],
  [' 123 - 456\n', '123456', signInCodeField],
  ['abc-d23', 'ABCD23', inviteCodeField],
])('%j is read as %j', (text, expected, schema) => {
  expect(schema.parse(text)).toBe(expected);
});
