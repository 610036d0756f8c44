import type { ReactElement } from 'react';
import { shadows } from '@/theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface AddButtonProps {
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

/** Floats in the bottom end corner. Render it as the last child of `Screen`. */
export function AddButton({ label, onPress, disabled = false }: AddButtonProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`absolute bottom-6 end-gutter h-16 w-16 items-center justify-center rounded-full ${disabled ? 'bg-disabled' : 'bg-primary'}`}
      style={shadows.floating}
    >
      <Icon name="add" size={34} color="inverse" />
    </Touchable>
  );
}
