import {dateField, instantField, timezoneField} from '@lidwell/core';
import {z} from 'zod';

const defineStep = <
  const Names extends readonly string[],
  Fields extends z.ZodRawShape,
>(
  names: Names,
  fields: Fields,
) => z.object({at: instantField, do: z.literal(names), ...fields});

// Values that the app's own forms check are left unchecked here, so that the app can refuse them.
const stepSchema = z.discriminatedUnion('do', [
  defineStep(
    [
      'pair',
      'unpair',
      'outOfRange',
      'inRange',
      'powerLoss',
      'eraseLog',
      'restartApp',
    ],
    {},
  ),
  defineStep(['open'], {compartment: z.int().min(0).max(255).nullish()}),
  defineStep(['shiftBoxClock'], {seconds: z.int()}),
  defineStep(['fault'], {kind: z.enum(['repeat', 'drop', 'garbage', 'hang'])}),
  defineStep(['saveMedication'], {
    med: z.string(),
    times: z.array(z.string()),
    weekdays: z.array(z.number()).nullish(),
    startDate: z.string().nullish(),
    endDate: z.string().nullish(),
    compartment: z.number().nullish(),
  }),
  defineStep(['archive', 'restore', 'delete'], {med: z.string()}),
  defineStep(['setTimezone'], {timezone: z.string()}),
  defineStep(['setWindows'], {
    early: z.number(),
    onTime: z.number(),
    late: z.number(),
  }),
  defineStep(['setReminders'], {lead: z.number(), repeat: z.number()}),
  defineStep(['mark', 'skip', 'undo'], {
    slot: z
      .string()
      .regex(
        /^.+ \d{4}-\d\d-\d\d \d\d:\d\d$/,
        'must have the format "MED YYYY-MM-DD HH:mm"',
      ),
  }),
  defineStep(['look'], {from: dateField, to: dateField}),
]);

export const scenarioSchema = z.object({
  timezone: timezoneField,
  steps: z
    .array(stepSchema)
    .refine(
      steps =>
        steps.every((step, index) => step.at >= (steps[index - 1]?.at ?? 0)),
      'must be in order of "at"',
    ),
  expect: z.unknown().optional(),
});

export type Scenario = z.output<typeof scenarioSchema>;
export type Step = Scenario['steps'][number];
