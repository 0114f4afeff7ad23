import {getIssueReason} from '@lidwell/core';
import type {z} from 'zod';

import {i18n} from '../localisation/i18n';

const describeTooSmall = ({
  origin,
  minimum,
  inclusive,
}: z.core.$ZodRawIssue<z.core.$ZodIssueTooSmall>): string => {
  if (origin === 'string') {
    return i18n.t('common:validation.required');
  }
  if (origin === 'array') {
    return i18n.t('common:validation.tooFew');
  }
  return i18n.t(
    inclusive ? 'common:validation.atLeast' : 'common:validation.above',
    {limit: String(minimum)},
  );
};

const describeTooBig = ({
  origin,
  maximum,
}: z.core.$ZodRawIssue<z.core.$ZodIssueTooBig>): string => {
  const limit = String(maximum);
  if (origin === 'string') {
    return i18n.t('common:validation.tooLong', {limit});
  }
  return i18n.t(
    origin === 'array'
      ? 'common:validation.tooMany'
      : 'common:validation.atMost',
    {limit},
  );
};

/** Puts an issue of the shared schemas in the user's words. */
export const getValidationMessage = (issue: z.core.$ZodRawIssue): string => {
  if (issue.code === 'too_small') {
    return describeTooSmall(issue);
  }
  if (issue.code === 'too_big') {
    return describeTooBig(issue);
  }
  if (issue.code === 'invalid_format' && issue.format === 'email') {
    return i18n.t('common:validation.email');
  }
  return i18n.t(
    `common:validation.${getIssueReason(issue) ?? 'invalid'}`,
    i18n.t('common:validation.invalid'),
  );
};
