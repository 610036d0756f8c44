import { programErrorSchema, type ProgramError } from '@fanstead/domain/schemas/programTest';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatter } from '@/hooks/useFormatter';
import { hasErrorCode } from '@/services/apiError';

interface ProgramErrorTexts {
  /** One line for each distinct cause. */
  describeTestErrors: (errors: ProgramError[]) => string;
  /** Like `useErrorMessage`, with the causes of a failed test. */
  describeRequestError: (error: unknown) => string;
}

export function useProgramErrors(): ProgramErrorTexts {
  const { t } = useTranslation();
  const { formatTemperature } = useFormatter();
  const getErrorMessage = useErrorMessage();

  function describeTestErrors(errors: ProgramError[]): string {
    const lines = errors.map(({ code, deviceName, thresholdC = null }) =>
      t(`programTest.errors.${code}`, { deviceName, temperature: formatTemperature(thresholdC) }),
    );
    return [...new Set(lines)].join('\n');
  }

  function describeRequestError(error: unknown): string {
    if (!hasErrorCode(error, 'programTestFailed')) return getErrorMessage(error);
    return `${getErrorMessage(error)}\n${describeTestErrors(programErrorSchema.array().parse(error.params.errors))}`;
  }

  return { describeTestErrors, describeRequestError };
}
