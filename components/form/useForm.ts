import { setIn, useFormik, type FormikErrors, type FormikHelpers } from 'formik';
import { useState } from 'react';
import type { Endpoint, Input, Reply } from '@chalkline/domain/endpoint';
import { fieldErrors } from '@chalkline/domain/fields';
import { useChange } from '@/hooks/useWrite';
import { uploadAndRequest } from '@/services/api/client';
import { ApiError } from '@/services/api/http';
import { toast } from '@/services/feedback';
import { replacePickedFiles } from '@/services/files/pick';

export interface FormOptions<E extends Endpoint, Values, Result> {
  /** Its input schema validates the form, so the rules are declared once for the app and the server. */
  endpoint: E;
  /** Include the path parameters, and `version` for a PUT. */
  initialValues: Values;
  /** Maps the values to the endpoint's input where their shapes differ. */
  toInput?(values: Values): object;
  /** Replaces the default, which uploads picked files and calls the endpoint. */
  send?(input: Input<E>, idempotencyKey: string): Promise<Result>;
  successMessage?: string;
  onSuccess?(result: Result): unknown;
}

/** The part of a form that the layout components need. */
export interface FormController {
  formik: unknown;
  submit(): void;
  submitting: boolean;
  hasUnsavedChanges: boolean;
  submitError: unknown;
  hasFieldErrors: boolean;
}

/** Stands for a picked file during validation, which runs before the upload. */
const pendingFileUrl = '/files/pending/upload';

function toFormikErrors<Values>(messagesByPath: Record<string, string>): FormikErrors<Values> {
  return Object.entries(messagesByPath).reduce((errors, [path, message]) => setIn(errors, path, message), {});
}

/** A form that stays open after a PUT must send the new version with its next save. */
function withSavedVersion<Values extends object>(values: Values, result: unknown): Values {
  const hasVersion =
    'version' in values && typeof result === 'object' && result !== null && 'version' in result;
  return hasVersion ? { ...values, version: result.version } : values;
}

export function useForm<E extends Endpoint, Values extends object, Result = Reply<E>>(
  options: FormOptions<E, Values, Result>,
) {
  const { endpoint, initialValues, toInput = (values) => values, successMessage, onSuccess } = options;
  const send =
    options.send ?? ((input, key) => uploadAndRequest(endpoint, input, { key }) as Promise<Result>);
  const runChange = useChange();
  const [submitError, setSubmitError] = useState<unknown>();
  const [submitAttempted, setSubmitAttempted] = useState(false);

  async function validateValues(values: Values) {
    const input = await replacePickedFiles(toInput(values), () => pendingFileUrl);
    const error = endpoint.input?.safeParse(input).error;
    return error ? toFormikErrors<Values>(fieldErrors(error)) : {};
  }

  async function submitValues(values: Values, helpers: FormikHelpers<Values>) {
    try {
      const result = await runChange((key) => send(toInput(values) as Input<E>, key));
      if (successMessage) toast(successMessage);
      await onSuccess?.(result);
      setSubmitAttempted(false);
      helpers.resetForm({ values: withSavedVersion(values, result) });
    } catch (error) {
      setSubmitError(error);
      if (error instanceof ApiError) helpers.setErrors(toFormikErrors(error.fields));
    }
  }

  const formik = useFormik<Values>({
    initialValues,
    validate: validateValues,
    validateOnBlur: false,
    validateOnChange: submitAttempted,
    onSubmit: submitValues,
  });

  function submit() {
    if (formik.isSubmitting) return;
    setSubmitAttempted(true);
    setSubmitError(undefined);
    void formik.submitForm();
  }

  return {
    formik,
    values: formik.values,
    submit,
    submitting: formik.isSubmitting,
    // False while submitting, so that `onSuccess` can leave the screen without a confirmation.
    hasUnsavedChanges: formik.dirty && !formik.isSubmitting,
    submitError,
    hasFieldErrors: Object.keys(formik.errors).length > 0,
  };
}
