import { FormikProvider } from 'formik';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { FormTextField } from '@/components/common/formFields';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSettings } from '@/hooks/useSettings';
import { parseServerUrl } from '@/utils/serverUrl';

const serverAddressSchema = z.object({
  serverUrl: z
    .string()
    .trim()
    .min(1)
    .transform(parseServerUrl)
    .pipe(z.custom<string>((url) => url !== null, { params: { code: 'notServerAddress' } })),
});

export function ServerAddressDialog({ visible, onClose }: { visible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { serverUrl, changeServerUrl } = useSettings();
  const form = useSchemaForm({
    initialValues: { serverUrl: '' },
    schema: serverAddressSchema,
    onSubmit: async (request) => {
      await changeServerUrl(request.serverUrl);
      onClose();
    },
  });

  const { resetForm } = form;
  useEffect(() => {
    if (visible) resetForm({ values: { serverUrl: serverUrl ?? '' } });
  }, [visible, serverUrl, resetForm]);

  return (
    <Dialog
      visible={visible}
      title={t('signIn.serverTitle')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('common.save')} onPress={form.submitForm} />
          <Button label={t('common.cancel')} variant="cancel" onPress={onClose} />
        </>
      }
    >
      <FormikProvider value={form}>
        <FormTextField
          name="serverUrl"
          label={t('signIn.serverAddress')}
          hint={t('signIn.serverHint')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={form.submitForm}
        />
      </FormikProvider>
    </Dialog>
  );
}
