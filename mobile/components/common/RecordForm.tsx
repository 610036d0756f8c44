import { FormikProvider, type FormikProps } from 'formik';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/hooks/useConnection';
import { DeleteButton, type Deletion } from './DeleteButton';
import { DiscardGuard } from './DiscardGuard';
import { FormContent } from './FormContent';
import { SubmitButton } from './SubmitButton';

interface RecordFormProps<Values> {
  /** From `useSchemaForm`. */
  form: FormikProps<Values>;
  /** Defaults to "Save". */
  submitLabel?: string;
  /** Absent for a new record. */
  deletion?: Deletion;
  children: ReactNode;
}

/** The content of a `Screen` that creates or edits a record: its fields, the failure of a save, and the buttons. */
export function RecordForm<Values>({ form, submitLabel, deletion, children }: RecordFormProps<Values>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <FormikProvider value={form}>
      <FormContent
        footer={
          <>
            <SubmitButton label={submitLabel ?? t('common.save')} disabled={!isOnline} />
            {deletion && <DeleteButton {...deletion} isDialogOpen={isDeleting} onDialogToggle={setIsDeleting} />}
          </>
        }
      >
        {children}
      </FormContent>
      <DiscardGuard enabled={form.dirty && !form.isSubmitting && !isDeleting} />
    </FormikProvider>
  );
}
