import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type DefaultValues, type FieldValues} from 'react-hook-form';
import type {z} from 'zod';

import {getValidationMessage} from './validationMessages';

export const useSchemaForm = <Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: DefaultValues<Values>,
) =>
  useForm<Values, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, {error: getValidationMessage}),
  });
