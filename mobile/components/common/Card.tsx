import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { shadows } from '@/theme/tokens';
import { Touchable } from './Touchable';

interface CardProps {
  onPress?: () => void;
  /** Replaces the card's texts for screen readers and makes the card one element. */
  accessibilityLabel?: string;
  /** false leaves the padding to `className` or to the children. */
  padded?: boolean;
  className?: string;
  children: ReactNode;
}

export function Card({ onPress, padded = true, className = '', ...viewProps }: CardProps): ReactElement {
  const cardProps = {
    ...viewProps,
    className: `rounded-card border border-border bg-page ${padded ? 'p-4' : ''} ${className}`,
    style: shadows.card,
  };
  if (onPress) return <Touchable onPress={() => onPress()} {...cardProps} />;
  return <View accessible={viewProps.accessibilityLabel !== undefined} {...cardProps} />;
}
