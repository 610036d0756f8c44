import type { DeviceType } from '@fanstead/domain/schemas/device';
import { useField } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormNumberField, FormTextField } from '@/components/common/formFields';
import { useIsNarrowWindow } from '@/components/common/useIsNarrowWindow';
import { useFormatter } from '@/hooks/useFormatter';
import { findNextNumber } from './bulkDevices';

export function NamingFields({ type, existingNames }: { type: DeviceType; existingNames: string[] }): ReactElement {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const { formatInputNumber } = useFormatter();
  const [{ name, value: prefix }] = useField<string>(`namings.${type}.prefix`);
  return (
    <View className={isNarrowWindow ? 'gap-4' : 'flex-row gap-3'}>
      <View className={isNarrowWindow ? '' : 'flex-1'}>
        <FormTextField name={name} label={t(`deviceSetup.namePrefix.${type}`)} />
      </View>
      <View className={isNarrowWindow ? '' : 'w-28'}>
        <FormNumberField
          integer
          name={`namings.${type}.firstNumber`}
          label={t('deviceSetup.firstNumber')}
          placeholder={formatInputNumber(findNextNumber(prefix, existingNames))}
        />
      </View>
    </View>
  );
}
