import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useIsRtl } from '@/hooks/useIsRtl';
import { usePlatform } from '@/hooks/usePlatform';
import { isRtlLanguage, selectSupportedLanguage } from '@/i18n/languages';
import { colors, sizes } from '@/theme/tokens';
import { AppText } from './AppText';
import { Field, type FieldTexts } from './Field';
import { IconButton } from './IconButton';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const THUMB_SIZE = 28;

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

/** The iOS slider takes its direction from the phone's language, not from the layout around it. */
function useIsSliderInverted(): boolean {
  const { getDeviceLanguageCodes } = usePlatform();
  const [isPhoneRtl] = useState(() => isRtlLanguage(selectSupportedLanguage(getDeviceLanguageCodes())));
  return useIsRtl() !== isPhoneRtl && Platform.OS === 'ios';
}

/** A slider between two step buttons, which make an exact value easy to set with gloves. */
export function StepSlider(props: StepSliderProps): ReactElement {
  const { label, error, hint, value, onChange, disabled = false, minimum, maximum, step, formatValue } = props;
  const { t } = useTranslation();
  const isInverted = useIsSliderInverted();
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const color = disabled ? 'muted' : 'accentStrong';
  // A device can report a value between two steps.
  const previousValue = (Math.ceil(value / step) - 1) * step;
  const nextValue = (Math.floor(value / step) + 1) * step;

  function canSelect(candidate: number): boolean {
    return !disabled && candidate >= minimum && candidate <= maximum && candidate !== value;
  }

  function selectValue(candidate: number): void {
    setDraggedValue(null);
    if (canSelect(candidate)) onChange(candidate);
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
          disabled={!canSelect(previousValue)}
          onPress={() => selectValue(previousValue)}
        />
        {/* A screen reader's adjustment has no release event on the native slider, so this view takes it. */}
        <View
          accessible
          accessibilityRole="adjustable"
          accessibilityLabel={label}
          aria-valuetext={formatValue(value)}
          aria-disabled={disabled}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            selectValue(nativeEvent.actionName === 'increment' ? nextValue : previousValue)
          }
          className="flex-1"
        >
          <Slider
            importantForAccessibility="no"
            disabled={disabled}
            minimumValue={minimum}
            maximumValue={maximum}
            step={step}
            value={value}
            onSlidingStart={setDraggedValue}
            onValueChange={(thumbValue) => setDraggedValue((lastValue) => (lastValue === null ? null : thumbValue))}
            onSlidingComplete={selectValue}
            inverted={isInverted}
            tapToSeek
            thumbSize={THUMB_SIZE}
            minimumTrackTintColor={colors[color]}
            maximumTrackTintColor={colors.cancel}
            thumbTintColor={colors[color]}
            style={{ height: sizes.touch }}
          />
        </View>
        <IconButton
          icon="add"
          label={t('common.increase', { label })}
          disabled={!canSelect(nextValue)}
          onPress={() => selectValue(nextValue)}
        />
      </View>
    </Field>
  );
}
