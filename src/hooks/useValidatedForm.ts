import { useFormik, type FormikErrors, type FormikValues } from 'formik';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { getErrorCode, getErrorMessage } from '@services/apiError';

import { useAsyncAction } from './useAsyncAction';

type FormOptions<Values, Output> = {
  initialValues: Values;
  /** Its messages are shown as they are, so build it with translated text. */
  schema: v.GenericSchema<unknown, Output>;
  onSubmit: (output: Output) => Promise<unknown>;
  /** Maps a server error code to the field beside which it is shown. */
  errorFields?: Record<string, keyof Values & string>;
};

type TextFieldProps = { value: string; error?: string; onChangeText: (text: string) => void };

export type ValidatedForm<Values> = {
  values: Values;
  setValue: <Name extends keyof Values & string>(name: Name, value: Values[Name]) => void;
  getError: (name: keyof Values & string) => string | undefined;
  /** Spread the result on a `FormInput`. */
  getTextProps: (name: keyof Values & string) => TextFieldProps;
  submit: () => void;
  isDirty: boolean;
  isSubmitting: boolean;
  /** A failure that belongs to no field, for `FormError`. */
  submitError: string | null;
};

/** Formik state validated by a Valibot schema. Errors appear from the first submit on. */
export function useValidatedForm<Values extends FormikValues, Output>({
  initialValues,
  schema,
  onSubmit,
  errorFields = {},
}: FormOptions<Values, Output>): ValidatedForm<Values> {
  const { t } = useTranslation();

  const formik = useFormik<Values>({
    initialValues,
    validate(values) {
      const errors: Record<string, string> = {};
      for (const issue of v.safeParse(schema, values).issues ?? []) {
        errors[v.getDotPath(issue) ?? ''] ??= issue.message;
      }
      return errors as FormikErrors<Values>;
    },
    onSubmit: (values): Promise<void> => submission.run(values),
  });

  const submission = useAsyncAction(
    async (values: Values): Promise<void> => {
      try {
        await onSubmit(v.parse(schema, values));
      } catch (error) {
        const field = errorFields[getErrorCode(error)];
        if (field === undefined) {
          throw error;
        }
        formik.setFieldError(field, getErrorMessage(error, t));
      }
    },
    { isErrorInline: true },
  );

  const setValue = (name: string, value: unknown): void => {
    void formik.setFieldValue(name, value);
  };
  const getError = (name: string): string | undefined =>
    formik.submitCount > 0 ? formik.getFieldMeta(name).error : undefined;

  return {
    values: formik.values,
    setValue,
    getError,
    getTextProps: name => ({
      value: formik.values[name],
      error: getError(name),
      onChangeText: text => setValue(name, text),
    }),
    submit: formik.submitForm,
    isDirty: formik.dirty,
    isSubmitting: submission.isRunning,
    submitError: submission.errorMessage,
  };
}
