import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors, sizes } from '@/theme/tokens';
import { AppText } from './AppText';
import { Field, type FieldTexts } from './Field';
import { IconButton } from './IconButton';

export interface SliderControlProps extends FieldTexts {
  value: number;
  /** Called when the thumb is released or a step button is pressed, not during a drag. */
  onChange: (value: number) => void;
  disabled?: boolean;
}

interface StepSliderProps extends SliderControlProps {
  minimum: number;
  maximum: number;
  step: number;
  formatValue: (value: number) => string;
}

/** A slider between two step buttons, which give an exact value to a gloved hand. */
export function StepSlider(props: StepSliderProps): ReactElement {
  const { label, error, hint, value, onChange, disabled = false, minimum, maximum, step, formatValue } = props;
  const { t } = useTranslation();
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const color = disabled ? 'muted' : 'accentStrong';

  function completeDrag(releasedValue: number): void {
    setDraggedValue(null);
    if (releasedValue !== value) onChange(releasedValue);
  }

  return (
    <Field error={error} hint={hint}>
      <View className="flex-row items-center justify-between gap-3">
        <AppText variant="label" color={disabled ? 'muted' : 'ink'} className="shrink">
          {label}
        </AppText>
        <AppText variant="heading" color={color}>
          {formatValue(draggedValue ?? value)}
        </AppText>
      </View>
      <View className="flex-row items-center gap-2">
        <IconButton
          icon="remove"
          label={t('common.decrease', { label })}
          disabled={disabled || value <= minimum}
          onPress={() => onChange((Math.ceil(value / step) - 1) * step)}
        />
        <Slider
          accessibilityLabel={label}
          accessibilityValue={{ text: formatValue(value) }}
          disabled={disabled}
          minimumValue={minimum}
          maximumValue={maximum}
          step={step}
          value={value}
          onValueChange={setDraggedValue}
          onSlidingComplete={completeDrag}
          tapToSeek
          minimumTrackTintColor={colors[color]}
          maximumTrackTintColor={colors.cancel}
          thumbTintColor={colors[color]}
          style={{ flex: 1, height: sizes.touch }}
        />
        <IconButton
          icon="add"
          label={t('common.increase', { label })}
          disabled={disabled || value >= maximum}
          onPress={() => onChange((Math.floor(value / step) + 1) * step)}
        />
      </View>
    </Field>
  );
}
