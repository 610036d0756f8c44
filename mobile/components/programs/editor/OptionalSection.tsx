import { useFormikContext } from 'formik';
import type { ReactElement, ReactNode } from 'react';
import { Card } from '@/components/common/Card';
import { FormSwitchRow } from '@/components/common/formFields';
import type { ProgramFormValues } from './formValues';

interface OptionalSectionProps {
  name: keyof ProgramFormValues['enabled'];
  label: string;
  description: string;
  disabled?: boolean;
  children: ReactNode;
}

/** A card whose fields are shown while its switch is on. */
export function OptionalSection({ name, children, ...switchProps }: OptionalSectionProps): ReactElement {
  const { enabled } = useFormikContext<ProgramFormValues>().values;
  return (
    <Card className="gap-4">
      <FormSwitchRow name={`enabled.${name}`} {...switchProps} />
      {enabled[name] && !switchProps.disabled && children}
    </Card>
  );
}
