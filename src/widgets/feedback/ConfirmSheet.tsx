import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../shared/ui/AppText';
import {Button, type ButtonProps} from '../../shared/ui/Button';
import {Sheet} from '../../shared/ui/Sheet';
import {ErrorNotice} from './ErrorNotice';

type ConfirmSheetProps = PropsWithChildren<{
  title: string;
  message?: string;
  actions: readonly ButtonProps[];
  /** The command that the actions run. */
  command?: {isPending: boolean; error: Error | null};
  cancelLabel?: string;
  onClose: () => void;
}>;

export const ConfirmSheet = ({
  title,
  message,
  actions,
  command,
  cancelLabel,
  onClose,
  children,
}: ConfirmSheetProps) => {
  const {t} = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      {message !== undefined && <AppText isCentered>{message}</AppText>}
      {children}
      <ErrorNotice error={command?.error} />
      {actions.map(action => (
        <Button key={action.label} isBusy={command?.isPending} {...action} />
      ))}
      <Button
        variant="secondary"
        label={cancelLabel ?? t('common:cancel')}
        onPress={onClose}
      />
    </Sheet>
  );
};
