import { isRtlLanguage } from '@/i18n/languages';
import { useLanguage } from './useLanguage';

export function useIsRtl(): boolean {
  return isRtlLanguage(useLanguage());
}
