import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Screen, type ScreenProps } from './Screen';
import { ScrollContent } from './ScrollContent';

interface FormScreenProps extends ScreenProps {
  /** The form's buttons. They scroll with the fields, which leaves a small phone usable with the keyboard open. */
  footer?: ReactNode;
}

export function FormScreen({ footer, children, ...screenProps }: FormScreenProps): ReactElement {
  return (
    <Screen {...screenProps}>
      <ScrollContent>
        {children}
        {!!footer && <View className="mt-auto gap-3 pt-4">{footer}</View>}
      </ScrollContent>
    </Screen>
  );
}
