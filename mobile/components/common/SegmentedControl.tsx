import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Field, type FieldTexts } from './Field';
import type { Option, OptionValue } from './option';
import { Touchable } from './Touchable';

export interface SegmentedControlProps<T extends OptionValue> extends Partial<FieldTexts> {
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
  disabled?: boolean;
}

export function SegmentedControl<T extends OptionValue>(props: SegmentedControlProps<T>): ReactElement {
  const { options, value, onChange, disabled = false, ...fieldTexts } = props;
  const selectedClassName = disabled ? 'bg-muted' : 'bg-primary';
  return (
    <Field {...fieldTexts}>
      <View role="radiogroup" className="flex-row flex-wrap rounded-control bg-surface">
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              accessibilityLabel={option.label}
              aria-checked={isSelected}
              disabled={disabled || option.disabled}
              onPress={() => onChange(option.value)}
              className="min-h-touch max-w-full grow p-1"
            >
              <View
                className={`grow justify-center rounded-control p-1 ${isSelected ? selectedClassName : 'bg-surface'}`}
              >
                <AppText variant="label" color={isSelected ? 'inverse' : 'muted'} centered>
                  {option.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}
