import type { ReactElement } from 'react';
import { FormContent, type FormContentProps } from './FormContent';
import { Screen, type ScreenProps } from './Screen';

export function FormScreen({ footer, children, ...screenProps }: ScreenProps & FormContentProps): ReactElement {
  return (
    <Screen {...screenProps}>
      <FormContent footer={footer}>{children}</FormContent>
    </Screen>
  );
}
