import { useFormik, type FormikErrors, type FormikValues } from 'formik';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import type { z } from 'zod';

import type { FieldIssue } from '../../server/src/domain/issues';
import { listFieldIssues } from '../lib/forms/zodIssues';
import { useMessages } from './useMessages';
import { useServices } from './useServices';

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
  isSubmitting: boolean;
  setValue<Field extends keyof Values & string>(field: Field, value: Values[Field]): void;
  getError(field: keyof Values & string): string | undefined;
  /** Shows a message at `field` until the next edit, such as the server's answer. */
  setError(field: keyof Values & string, message: string): void;
  submit(): void;
  resetForm(): void;
}

/** Validates on submit and, from then on, on each edit, so that typing is never interrupted. */
export function useForm<Values extends FormikValues, Output>({
  initialValues,
  schema,
  initialIssues = [],
  onSubmit,
}: FormOptions<Values, Output>): Form<Values> {
  const { describeIssue } = useMessages();
  const { haptics } = useServices();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  // Formik's isSubmitting changes a render later, which a double tap can outrun.
  const isRunning = useRef(false);

  function describeIssues(issues: readonly FieldIssue[]): FormikErrors<Values> {
    const errors: Record<string, string> = {};
    for (const issue of issues) errors[issue.field] ??= describeIssue(issue);
    return errors as FormikErrors<Values>;
  }

  const formik = useFormik<Values>({
    initialValues,
    initialErrors: describeIssues(initialIssues),
    validateOnChange: hasSubmitted,
    validate(values) {
      const { error } = schema.safeParse(values);
      return describeIssues(error ? listFieldIssues(error) : []);
    },
    onSubmit: (values) => onSubmit(schema.parse(values)),
  });

  async function submitOnce(): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setHasSubmitted(true);
    Keyboard.dismiss();
    if (!schema.safeParse(formik.values).success) {
      haptics.playFeedback('error');
      // A closing keyboard sets the scroll offset on each frame, which cancels the scroll to an error.
      await KeyboardController.dismiss();
    }
    try {
      await formik.submitForm();
    } finally {
      isRunning.current = false;
    }
  }

  return {
    values: formik.values,
    isEdited: formik.dirty,
    isSubmitting: formik.isSubmitting,
    setValue: (field, value) => void formik.setFieldValue(field, value),
    getError: (field) => formik.errors[field] as string | undefined,
    setError: formik.setFieldError,
    submit: () => void submitOnce(),
    resetForm() {
      setHasSubmitted(false);
      formik.resetForm();
    },
  };
}
