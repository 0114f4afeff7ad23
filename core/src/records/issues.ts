import type {z} from 'zod';

const TECHNICAL_MESSAGES = {
  invalidCharacter: 'must not contain NUL or an unpaired surrogate',
  unknownTimezone: 'must be an IANA time zone name',
  duplicateValue: 'must not contain duplicates',
  endBeforeStart: 'must not be before startDate',
  earlyBelowLead: 'must not be less than leadMinutes',
  lateNotAboveOnTime: 'must be greater than onTimeWindowMin',
  incompleteTiming:
    'requires timezone, or all of earlyWindowMin, onTimeWindowMin and lateWindowMin',
  idNotOwner: 'must equal ownerId',
  invalidSlotId: 'must have the format medicationId/YYYY-MM-DD/HH:mm',
  missingReason: 'is required when kind is "taken"',
  missingOpening: 'is required when kind is "unmatch"',
  instantTooEarly: 'must not be before 2015-01-01',
  notANumber: 'must be a decimal number',
  notAWholeNumber: 'must be an integer',
  ambiguousNumber: 'has a separator that could be decimal or thousands',
  invalidSignInCode: 'must be 6 digits',
  invalidInviteCode: 'must be 6 letters or digits',
} as const;

/**
 * Identifies a custom validation failure. Schemas carry no message text: the
 * server describes a reason technically, and the app translates it for users.
 */
export type IssueReason = keyof typeof TECHNICAL_MESSAGES;

/** Builds the options of a zod refinement that fails with `reason`. */
export const createIssue = (reason: IssueReason, field?: string) => ({
  params: {reason},
  path: field === undefined ? [] : [field],
});

export const getIssueReason = (
  issue: z.core.$ZodRawIssue,
): IssueReason | undefined =>
  issue.code === 'custom'
    ? (issue.params?.reason as IssueReason | undefined)
    : undefined;

const getTechnicalMessage = (issue: z.core.$ZodRawIssue) => {
  const reason = getIssueReason(issue);
  return reason && TECHNICAL_MESSAGES[reason];
};

export type ParseResult<T> =
  {success: true; data: T} | {success: false; message: string};

const MAX_REPORTED_ISSUES = 5;

/** Validates `input`. On failure, `message` names each invalid field. */
export const parseInput = <T>(
  schema: z.ZodType<T>,
  input: unknown,
): ParseResult<T> => {
  const result = schema.safeParse(input, {error: getTechnicalMessage});
  if (result.success) {
    return {success: true, data: result.data};
  }
  const message = result.error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(issue =>
      issue.path.length > 0
        ? `${issue.path.join('.')}: ${issue.message}`
        : issue.message,
    )
    .join('; ');
  return {success: false, message};
};
