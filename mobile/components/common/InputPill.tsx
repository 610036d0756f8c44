import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps, type TextStyle } from 'react-native';
import { useIsRtl } from '@/hooks/useIsRtl';
import { colors, fontFamilies, sizes } from '@/theme/tokens';
import { MAX_FONT_SCALE } from './AppText';
import { Icon, type IconName } from './Icon';

const INPUT_STYLE: TextStyle = {
  flex: 1,
  minWidth: 0,
  minHeight: sizes.touch,
  paddingHorizontal: 0,
  paddingVertical: 12,
  fontFamily: fontFamilies.regular,
  fontSize: 16,
};

export interface InputPillProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  /** A button or a unit at the end of the pill. */
  trailing?: ReactNode;
  invalid?: boolean;
}

export function InputPill({
  icon,
  trailing,
  invalid,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputPillProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  // Unlike Text, TextInput does not mirror `left` in a right-to-left layout.
  const textAlign = useIsRtl() ? 'right' : 'left';
  const color = inputProps.editable === false ? colors.muted : colors.ink;
  const validBorderClassName = isFocused ? 'border-accentStrong' : 'border-surface';
  return (
    <View
      className={`flex-row items-center gap-2 rounded-control border bg-surface ps-4 ${trailing ? '' : 'pe-4'} ${invalid ? 'border-danger' : validBorderClassName}`}
    >
      {icon && <Icon name={icon} size={20} color="muted" />}
      <TextInput
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accentStrong}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[INPUT_STYLE, { textAlign, color }, style]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}
