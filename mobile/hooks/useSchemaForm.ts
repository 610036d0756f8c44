import { useFormik, type FormikProps, type FormikValues } from 'formik';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { z } from 'zod';
import { translateError } from '@/i18n/translateError';
import { validateWithSchema } from '@/utils/validation';
import { useFormatter } from './useFormatter';

interface SchemaFormOptions<Values, Request> {
  initialValues: Values;
  /** The request schema that the server also validates with. */
  schema: z.ZodType<Request>;
  /** Converts the form's values to the input of `schema`. An issue is shown at the field with the same path. */
  toRequest?: (values: Values) => unknown;
  onSubmit: (request: Request) => Promise<unknown>;
}

/** A Formik form that validates with a zod schema. After a failed submission, `status` is the translated error. */
export function useSchemaForm<Values extends FormikValues, Request>({
  initialValues,
  schema,
  toRequest = (values) => values,
  onSubmit,
}: SchemaFormOptions<Values, Request>): FormikProps<Values> {
  const { t } = useTranslation();
  const formatter = useFormatter();
  // The keyboard's submit key stays active during a request, so a second submission joins the first.
  const submission = useRef<Promise<unknown> | null>(null);

  return useFormik({
    initialValues,
    validate: (values) => validateWithSchema(schema, toRequest(values), { t, formatter }),
    onSubmit: async (values, { setStatus }) => {
      setStatus(undefined);
      try {
        await (submission.current ??= onSubmit(schema.parse(toRequest(values))));
      } catch (error) {
        // The keyboard would cover the error message.
        Keyboard.dismiss();
        setStatus(translateError(t, error));
      } finally {
        submission.current = null;
      }
    },
  });
}
