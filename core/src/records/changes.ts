import {z} from 'zod';

import {
  doseActionSchema,
  lidEventSchema,
  scheduleSchema,
  timingChangeSchema,
} from './facts';
import {
  deviceSchema,
  medicationSchema,
  profileSchema,
  settingsSchema,
} from './mutableRecords';

export const changeSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('profile'), record: profileSchema}),
  z.object({type: z.literal('settings'), record: settingsSchema}),
  z.object({type: z.literal('device'), record: deviceSchema}),
  z.object({type: z.literal('medication'), record: medicationSchema}),
  z.object({type: z.literal('timingChange'), record: timingChangeSchema}),
  z.object({type: z.literal('schedule'), record: scheduleSchema}),
  z.object({type: z.literal('lidEvent'), record: lidEventSchema}),
  z.object({type: z.literal('doseAction'), record: doseActionSchema}),
]);

/** A record tagged with its type. Instants are epoch milliseconds. */
export type Change = z.output<typeof changeSchema>;
/** A `Change` as it is sent over HTTP. Instants are ISO 8601 strings. */
export type WireChange = z.input<typeof changeSchema>;
export type RecordType = Change['type'];
export type RecordOfType<Type extends RecordType> = Extract<
  Change,
  {type: Type}
>['record'];

export const encodeChange = (change: Change): WireChange =>
  z.encode(changeSchema, change);
