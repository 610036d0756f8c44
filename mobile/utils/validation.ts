import { getIn, setIn, type FormikErrors } from 'formik';
import type { TFunction } from 'i18next';
import type { z } from 'zod';
import type { Formatter } from '@/i18n/formatter';

type Issue = z.core.$ZodIssue;

export interface ValidationContext {
  t: TFunction;
  formatter: Formatter;
}

/** Formats the limit of a number field. Temperature fields, whose names end in "C", use the user's unit. */
function formatLimit(limit: number, issue: Issue, formatter: Formatter): string {
  const fieldName = String(issue.path.at(-1));
  if (fieldName === 'hysteresisC') return formatter.formatTemperatureDifference(limit);
  return fieldName.endsWith('C') ? formatter.formatTemperature(limit) : formatter.formatNumber(limit, 2);
}

function translateMinimum(issue: z.core.$ZodIssueTooSmall, { t, formatter }: ValidationContext): string {
  const minimum = Number(issue.minimum);
  if (issue.origin === 'array') return t('validation.emptyList');
  if (issue.origin !== 'string') return t('validation.tooSmall', { limit: formatLimit(minimum, issue, formatter) });
  return minimum === 1 ? t('validation.required') : t('validation.tooShort', { count: minimum });
}

function translateMaximum(issue: z.core.$ZodIssueTooBig, { t, formatter }: ValidationContext): string {
  const maximum = Number(issue.maximum);
  if (issue.origin === 'array') return t('validation.tooMany', { limit: maximum });
  if (issue.origin === 'string') return t('validation.tooLong', { count: maximum });
  return t('validation.tooBig', { limit: formatLimit(maximum, issue, formatter) });
}

function translateIssue(issue: Issue, context: ValidationContext): string {
  const { t } = context;
  switch (issue.code) {
    case 'invalid_type':
      if (issue.expected === 'int') return t('validation.notInteger');
      return Number.isNaN(issue.input) ? t('validation.notNumber') : t('validation.required');
    case 'invalid_value':
      return t('validation.required');
    case 'too_small':
      return translateMinimum(issue, context);
    case 'too_big':
      return translateMaximum(issue, context);
    case 'not_multiple_of':
      return t('validation.notMultiple', { step: issue.divisor });
    case 'invalid_format':
      if (issue.input === '') return t('validation.required');
      return issue.format === 'email' ? t('validation.notEmail') : t('validation.invalidCharacters');
    case 'custom':
      return t(`validation.${issue.params?.code}`, { ...issue.params, defaultValue: t('validation.invalid') });
    default:
      return t('validation.invalid');
  }
}

/** Returns the first issue of each field of `input` as a translated Formik error. */
export function validateWithSchema<Values>(
  schema: z.ZodType,
  input: unknown,
  context: ValidationContext,
): FormikErrors<Values> {
  let errors: FormikErrors<Values> = {};
  for (const issue of schema.safeParse(input, { reportInput: true }).error?.issues ?? []) {
    const fieldPath = issue.path.join('.') || 'form';
    if (getIn(errors, fieldPath) === undefined) errors = setIn(errors, fieldPath, translateIssue(issue, context));
  }
  return errors;
}
