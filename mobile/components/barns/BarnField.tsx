import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { FormPickerField } from '@/components/common/formFields';
import { useBarnOptions } from './useBarnOptions';

/** The picker for the Formik field `barnId`. */
export function BarnField({ hint }: { hint?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { barnOptions } = useBarnOptions();
  return (
    <>
      <FormPickerField name="barnId" label={t('barns.barn')} hint={hint} options={barnOptions} />
      {barnOptions.length === 0 && (
        <Button
          compact
          variant="outline"
          icon="add"
          label={t('barns.emptyForAdmin.title')}
          onPress={() => navigation.navigate('BarnForm')}
        />
      )}
    </>
  );
}
