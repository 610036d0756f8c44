import { controllerRequestSchema, type ControllerCredential, type Protocol } from '@fanstead/domain/schemas/controller';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '@/components/common/Field';
import { FormTextField } from '@/components/common/formFields';
import { OptionRow } from '@/components/common/OptionRow';
import { RecordForm } from '@/components/common/RecordForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { createController } from '@/services/controllersApi';

const PROTOCOLS: Protocol[] = ['shelly', 'tasmota', 'native'];

export function ControllerTypeStep({
  onCreated,
}: {
  onCreated: (credential: ControllerCredential) => void;
}): ReactElement {
  const { t } = useTranslation();
  const createMutation = useApiMutation(['controllers'], createController);
  const form = useSchemaForm({
    initialValues: { name: '', protocol: '' },
    schema: controllerRequestSchema,
    onSubmit: (request) => createMutation.mutateAsync(request).then(onCreated),
  });
  return (
    <RecordForm form={form} submitLabel={t('common.next')}>
      <Field error={form.submitCount > 0 ? form.errors.protocol : undefined}>
        <View role="radiogroup">
          {PROTOCOLS.map((protocol) => (
            <OptionRow
              key={protocol}
              role="radio"
              label={t(`controllers.protocols.${protocol}.name`)}
              description={t(`controllers.protocols.${protocol}.description`)}
              checked={form.values.protocol === protocol}
              onPress={() => void form.setFieldValue('protocol', protocol)}
            />
          ))}
        </View>
      </Field>
      <FormTextField
        name="name"
        label={t('common.name')}
        hint={t('controllers.nameHint')}
        returnKeyType="next"
        onSubmitEditing={form.submitForm}
      />
    </RecordForm>
  );
}
