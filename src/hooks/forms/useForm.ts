import { useFormik, type FormikErrors, type FormikValues } from 'formik';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import type { z } from 'zod';

import type { FieldIssue } from '../../../server/src/domain/issues';
import { listFieldIssues } from '../../lib/forms/zodIssues';
import { useServices } from '../useServices';
import { useMessages } from './useMessages';

/** A save on the device ends sooner, and so shows no flash of a spinner. */
const BUSY_DELAY_MS = 100;

interface FormOptions<Values, Output> {
  initialValues: Values;
  schema: z.ZodType<Output, Values>;
  /** The server's objections to a rejected record that is being edited. */
  initialIssues?: FieldIssue[];
  /** Runs once at a time. It must handle its own failures, for example with `useFeedback`. */
  onSubmit(output: Output): Promise<void>;
}

export interface Form<Values> {
  values: Values;
  isEdited: boolean;
  /** True once a submit has run for `BUSY_DELAY_MS`. */
  isSubmitting: boolean;
  setValue<Field extends keyof Values & string>(field: Field, value: Values[Field]): void;
  getError(field: keyof Values & string): string | undefined;
  /** Shows a message at `field` until the next edit, such as the server's answer. */
  setError(field: keyof Values & string, message: string): void;
  submit(): void;
  resetForm(): void;
}

/** Validates on submit and, only after a failure, on each edit, so that typing is not interrupted. */
export function useForm<Values extends FormikValues, Output>({
  initialValues,
  schema,
  initialIssues = [],
  onSubmit,
}: FormOptions<Values, Output>): Form<Values> {
  const { describeIssue } = useMessages();
  const { haptics } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  // `isSubmitting` changes too late to stop a double tap.
  const isRunning = useRef(false);

  function describeIssues(issues: readonly FieldIssue[]): FormikErrors<Values> {
    const errors: Record<string, string> = {};
    for (const issue of issues) errors[issue.field] ??= describeIssue(issue);
    return errors as FormikErrors<Values>;
  }

  const formik = useFormik<Values>({
    initialValues,
    initialErrors: describeIssues(initialIssues),
    validateOnChange: hasFailed || initialIssues.length > 0,
    validate(values) {
      const { error } = schema.safeParse(values);
      return describeIssues(error ? listFieldIssues(error) : []);
    },
    onSubmit: (values) => onSubmit(schema.parse(values)),
  });

  async function showIssues(): Promise<void> {
    setHasFailed(true);
    haptics.playFeedback('error');
    // A closing keyboard sets the scroll offset on each frame, which cancels the scroll to an error.
    await KeyboardController.dismiss();
    await formik.validateForm();
  }

  /** Not `formik.submitForm`, which renders the form three times before it calls `onSubmit`. */
  async function submitOnce(): Promise<void> {
    if (isRunning.current) return;
    Keyboard.dismiss();
    const result = schema.safeParse(formik.values);
    if (!result.success) return showIssues();

    isRunning.current = true;
    formik.setErrors({});
    const busyTimer = setTimeout(() => setIsSubmitting(true), BUSY_DELAY_MS);
    try {
      await onSubmit(result.data);
    } finally {
      clearTimeout(busyTimer);
      setIsSubmitting(false);
      isRunning.current = false;
    }
  }

  return {
    values: formik.values,
    isEdited: formik.dirty,
    isSubmitting,
    setValue: (field, value) => void formik.setFieldValue(field, value),
    getError: (field) => formik.errors[field] as string | undefined,
    setError(field, message) {
      setHasFailed(true);
      formik.setFieldError(field, message);
    },
    submit: () => void submitOnce(),
    resetForm() {
      setHasFailed(false);
      formik.resetForm();
    },
  };
}
