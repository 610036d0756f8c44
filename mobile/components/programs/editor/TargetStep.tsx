import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarnField } from '@/components/barns/BarnField';
import { FormMultiPickerField, FormTextField } from '@/components/common/formFields';
import { Notice } from '@/components/common/Notice';
import { PickerField } from '@/components/common/PickerField';
import type { DeviceOptions, ProgramFormValues } from './formValues';

const SINGLE_FANS = 'singleFans';

function DeviceFields({ options }: { options: DeviceOptions }): ReactElement {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<ProgramFormValues>();
  const target = options.groups.find(({ value }) => value === values.targetGroupId)?.value ?? SINGLE_FANS;
  return (
    <>
      {(options.fans.length === 0 || options.sensors.length === 0) && (
        <Notice tone="warning" message={t('programEditor.devicesMissing')} />
      )}
      {options.groups.length > 0 && (
        <PickerField
          label={t('programEditor.target')}
          options={[...options.groups, { value: SINGLE_FANS, label: t('programEditor.singleFans') }]}
          value={target}
          onChange={(value) => void setFieldValue('targetGroupId', value === SINGLE_FANS ? null : value)}
        />
      )}
      {target === SINGLE_FANS && (
        <FormMultiPickerField name="targetFanIds" label={t('groups.fans')} options={options.fans} />
      )}
      <FormMultiPickerField
        name="sensorIds"
        label={t('programEditor.sensors')}
        hint={t('programEditor.sensorsHint')}
        options={options.sensors}
      />
    </>
  );
}

export function TargetStep({ options }: { options: DeviceOptions }): ReactElement {
  const { t } = useTranslation();
  const { values } = useFormikContext<ProgramFormValues>();
  return (
    <>
      <FormTextField name="name" label={t('common.name')} returnKeyType="done" />
      <BarnField />
      {values.barnId !== null && <DeviceFields options={options} />}
    </>
  );
}
