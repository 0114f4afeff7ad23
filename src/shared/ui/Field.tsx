import type {PropsWithChildren} from 'react';

import {AppText} from './AppText';
import {Column} from './layout';
import {radii, sizes, spacing} from './theme';
import {createThemedStyles} from './themeHooks';
import {useAnnouncement} from './useAnnouncement';

export type FieldProps = {label: string; hint?: string; error?: string};

/** The label, error and hint around a form control. */
export const Field = ({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>) => {
  useAnnouncement(error);
  return (
    <Column gap="sm">
      <AppText variant="strong">{label}</AppText>
      {children}
      {error !== undefined && (
        <AppText role="alert" color="error">
          {error}
        </AppText>
      )}
      {hint !== undefined && (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      )}
    </Column>
  );
};

export const useInputStyles = createThemedStyles(colors => ({
  input: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  focused: {borderColor: colors.primary, backgroundColor: colors.card},
  invalid: {borderColor: colors.error},
}));
