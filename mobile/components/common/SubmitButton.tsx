import { useFormikContext } from 'formik';
import type { ComponentProps, ReactElement } from 'react';
import { Button } from './Button';
import { Notice } from './Notice';

type SubmitButtonProps = Pick<ComponentProps<typeof Button>, 'label' | 'variant' | 'disabled'>;

/** Submits the enclosing `useSchemaForm` form, and shows the failure of the last submission above itself. */
export function SubmitButton(props: SubmitButtonProps): ReactElement {
  const { status, isSubmitting, submitForm } = useFormikContext();
  return (
    <>
      {!!status && <Notice tone="danger" message={status} />}
      <Button {...props} loading={isSubmitting} onPress={submitForm} />
    </>
  );
}
