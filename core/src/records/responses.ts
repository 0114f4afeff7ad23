import {z} from 'zod';

import {changeSchema} from './changes';
import {idField, instantField} from './fields';
import {profileSchema} from './mutableRecords';

export const MAX_PUSH_CHANGES = 1000;

export const sessionResponseSchema = z.object({
  token: z.string(),
  profile: profileSchema,
});

export const inviteSchema = z.object({
  code: z.string(),
  expiresAt: instantField,
});

export const caregiverLinkSchema = z.object({
  id: idField,
  patientId: idField,
  caregiverId: idField,
  patientName: z.string(),
  caregiverName: z.string(),
  createdAt: instantField,
});

export const pushResponseSchema = z.object({
  rejected: z.array(
    z.object({
      type: z.string().nullable(),
      id: z.string().nullable(),
      message: z.string(),
    }),
  ),
});

export const pullResponseSchema = z.object({
  changes: z.array(changeSchema),
  cursor: z.string(),
  more: z.boolean(),
  links: z.array(caregiverLinkSchema),
  serverTime: instantField,
});

export type SessionResponse = z.output<typeof sessionResponseSchema>;
export type Invite = z.output<typeof inviteSchema>;
export type CaregiverLink = z.output<typeof caregiverLinkSchema>;
export type PushResponse = z.output<typeof pushResponseSchema>;
export type PullResponse = z.output<typeof pullResponseSchema>;
