import { programTestRequestSchema, type ProgramTestRequest } from '@fanstead/domain/schemas/programTest';
import { convertToCelsius } from '@fanstead/domain/units';
import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { FormNumberField, FormSegmentedControl } from '@/components/common/formFields';
import { SubmitButton } from '@/components/common/SubmitButton';
import { useFormatter } from '@/hooks/useFormatter';
import { useCanControl } from '@/hooks/usePermission';
import { useSchemaForm } from '@/hooks/useSchemaForm';

const SOURCES = ['temperature', 'history'] as const;

interface TestFormValues {
  source: (typeof SOURCES)[number];
  /** In the user's unit. */
  tempC: number | null;
}

const INITIAL_VALUES: TestFormValues = { source: 'temperature', tempC: null };

interface TestFormProps {
  hasPassed: boolean;
  onSubmit: (request: ProgramTestRequest) => Promise<unknown>;
}

export function TestForm({ hasPassed, onSubmit }: TestFormProps): ReactElement {
  const { t } = useTranslation();
  const { tempUnit, tempUnitLabel } = useFormatter();
  const canControl = useCanControl();

  function createRequest({ source, tempC }: TestFormValues): ProgramTestRequest {
    if (source === 'history') return { range: '24h' };
    return tempC === null ? {} : { tempC: convertToCelsius(tempC, tempUnit) };
  }

  const form = useSchemaForm({
    initialValues: INITIAL_VALUES,
    schema: programTestRequestSchema,
    toRequest: createRequest,
    onSubmit: (request) => {
      Keyboard.dismiss();
      return onSubmit(request);
    },
  });
  const { source } = form.values;

  return (
    <FormikProvider value={form}>
      <FormSegmentedControl
        name="source"
        options={SOURCES.map((value) => ({ value, label: t(`programTest.sources.${value}`) }))}
        hint={t(`programTest.sourceHints.${source}`)}
      />
      {source === 'temperature' && (
        <FormNumberField
          name="tempC"
          label={t('programTest.temperature')}
          unit={tempUnitLabel}
          signed
          onSubmitEditing={() => form.handleSubmit()}
        />
      )}
      <SubmitButton label={t('programTest.run')} variant={hasPassed ? 'outline' : 'primary'} disabled={!canControl} />
    </FormikProvider>
  );
}
