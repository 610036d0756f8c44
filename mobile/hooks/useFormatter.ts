import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatter, type Formatter } from '@/i18n/formatter';
import { useAppSelector } from '@/store/hooks';
import { selectActiveMembership } from '@/store/sessionSlice';
import { useLanguage } from './useLanguage';

/** Formats values in the active language, the user's temperature unit and the company's timezone. */
export function useFormatter(): Formatter {
  const { t } = useTranslation();
  const language = useLanguage();
  const tempUnit = useAppSelector((state) => state.session.user?.tempUnit ?? 'C');
  const timezone = useAppSelector((state) => selectActiveMembership(state)?.timezone ?? 'UTC');
  return useMemo(() => createFormatter({ t, language, tempUnit, timezone }), [t, language, tempUnit, timezone]);
}
