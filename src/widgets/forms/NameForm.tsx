import {nameField} from '@lidwell/core';
import {z} from 'zod';

import {useSchemaForm} from '../../features/forms/useSchemaForm';
import {Button} from '../../shared/ui/Button';
import {FormTextField} from '../../shared/ui/FormTextField';
import type {TextFieldProps} from '../../shared/ui/TextField';
import {ErrorNotice} from '../feedback/ErrorNotice';
import {FormExitGuard} from './FormExitGuard';

const nameFormSchema = z.object({name: nameField});

type NameFormProps = Pick<TextFieldProps, 'label' | 'hint' | 'autoComplete'> & {
  initialName: string;
  submitLabel: string;
  command: {
    run: (name: string) => void;
    isPending: boolean;
    isSuccess?: boolean;
    error?: Error | null;
  };
  /** Set when the form is a screen of its own, which closes after the save. */
  closesScreen?: boolean;
};

export const NameForm = ({
  initialName,
  submitLabel,
  command,
  closesScreen = false,
  ...fieldProps
}: NameFormProps) => {
  const {control, handleSubmit, formState} = useSchemaForm(nameFormSchema, {
    name: initialName,
  });
  const submitForm = () => void handleSubmit(({name}) => command.run(name))();
  return (
    <>
      <FormTextField
        {...fieldProps}
        control={control}
        name="name"
        autoCapitalize="words"
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={command.error} />
      <Button
        label={submitLabel}
        isBusy={command.isPending}
        onPress={submitForm}
      />
      {closesScreen && (
        <FormExitGuard
          hasChanges={formState.isDirty}
          isComplete={command.isSuccess === true}
        />
      )}
    </>
  );
};
