import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { AppError, type AppErrorCode } from '../../domain/errors';

export type SchemaForm<Values extends FieldValues, Output> = UseFormReturn<Values, unknown, Output>;

export interface FormProps<Values extends FieldValues, Output> {
  form: SchemaForm<Values, Output>;
  onSubmit: (output: Output) => Promise<unknown>;
  /** Replaces "Save". */
  submitLabel?: string;
  /** The field under which each service error appears. Any other error opens a dialog. */
  errorFields?: Partial<Record<AppErrorCode, FieldPath<Values>>>;
}

/** A form whose fields hold what was typed. `schema` validates and converts it on submit. */
export function useSchemaForm<Values extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Values>,
  initialValues: NoInfer<Values>,
): SchemaForm<Values, Output> {
  return useForm({
    resolver: zodResolver(schema),
    defaultValues: initialValues as DefaultValues<Values>,
  });
}

export async function submitForm<Values extends FieldValues, Output>({
  form,
  onSubmit,
  errorFields,
}: FormProps<Values, Output>): Promise<void> {
  try {
    await form.handleSubmit((output) => onSubmit(output))();
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    const fieldName = errorFields?.[error.code];
    if (!fieldName) throw error;
    form.setError(fieldName, { message: `errors.${error.code}` }, { shouldFocus: true });
  }
}
