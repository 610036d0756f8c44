import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Switch, type SwitchProps } from './Switch';

export interface SwitchRowProps extends SwitchProps {
  description?: string;
  labelVariant?: 'strong' | 'body';
}

export function SwitchRow({ description, labelVariant = 'strong', ...switchProps }: SwitchRowProps): ReactElement {
  return (
    <Switch accessibilityHint={description} {...switchProps}>
      <View className="flex-1">
        <AppText variant={labelVariant} color={switchProps.disabled ? 'muted' : 'ink'}>
          {switchProps.label}
        </AppText>
        {!!description && (
          <AppText variant="small" color="muted">
            {description}
          </AppText>
        )}
      </View>
    </Switch>
  );
}
