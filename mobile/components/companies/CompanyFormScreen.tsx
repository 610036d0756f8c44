import { companyRequestSchema } from '@fanstead/domain/schemas/company';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormPickerField, FormTextField } from '@/components/common/formFields';
import { Notice } from '@/components/common/Notice';
import { RecordForm } from '@/components/common/RecordForm';
import { Screen } from '@/components/common/Screen';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useUpdateCompany } from '@/hooks/useCompany';
import { useLanguage } from '@/hooks/useLanguage';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useServerTimeMs } from '@/hooks/useServerTimeMs';
import { useActiveMembership } from '@/hooks/useSession';
import { createDateFormatter } from '@/i18n/dates';
import { createTimezoneOptions } from './timezoneOptions';

// Only the server checks the timezone: an older phone's Intl does not know every name in the picker.
const companyFormSchema = companyRequestSchema.extend({ timezone: z.string() });

function LocalTimeNotice({ timezone }: { timezone: string }): ReactElement {
  const { t } = useTranslation();
  const time = createDateFormatter(useLanguage(), timezone).formatTime(useServerTimeMs());
  return (
    <Notice icon="time-outline" title={t('companies.localTime', { time })} message={t('companies.timezoneHint')} />
  );
}

export function CompanyFormScreen(): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { companyName, timezone } = useActiveMembership();
  const timezoneOptions = useMemo(() => createTimezoneOptions(timezone), [timezone]);
  const companyUpdate = useUpdateCompany();
  const form = useSchemaForm({
    initialValues: { name: companyName, timezone },
    schema: companyFormSchema,
    onSubmit: (request) => companyUpdate.mutateAsync(request, { onSuccess: closeScreen }),
  });

  return (
    <Screen title={t('companies.details')} live>
      <RecordForm form={form}>
        <FormTextField name="name" label={t('companies.name')} autoCapitalize="words" />
        <FormPickerField name="timezone" label={t('companies.timezone')} options={timezoneOptions} />
        <LocalTimeNotice timezone={form.values.timezone} />
      </RecordForm>
    </Screen>
  );
}
