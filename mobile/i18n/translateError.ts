import type { TFunction } from 'i18next';
import { ApiError } from '@/services/apiError';

export function translateError(t: TFunction, error: unknown): string {
  if (!(error instanceof ApiError)) return t('errors.unknown');
  const { code, params } = error;
  if (code === 'rateLimited') return t('errors.rateLimited', { count: Math.ceil(Number(params.retryAfterS) / 60) });
  // `replace` keeps the server's params from being read as i18next options.
  return t(`errors.${code}`, { replace: params });
}
