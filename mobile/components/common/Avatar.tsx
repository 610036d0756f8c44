import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sizes } from '@/theme/tokens';
import { AppText } from './AppText';

// Keeps two Arabic initials from joining into a word.
const ZERO_WIDTH_NON_JOINER = '\u200C';

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/, 2);
  return words.map((word) => Array.from(word)[0]).join(ZERO_WIDTH_NON_JOINER);
}

interface AvatarProps {
  name: string;
  size?: number;
  /** Adds a connectivity dot. */
  online?: boolean;
}

export function Avatar({ name, size = sizes.touch, online }: AvatarProps): ReactElement {
  const { i18n } = useTranslation();
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-accentStrong"
      style={{ width: size, height: size }}
    >
      <AppText
        variant="strong"
        color="inverse"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.56 }}
      >
        {getInitials(name).toLocaleUpperCase(i18n.language)}
      </AppText>
      {online !== undefined && (
        <View
          className={`absolute -bottom-0.5 -end-0.5 h-4 w-4 rounded-full border-2 border-page ${online ? 'bg-accent' : 'bg-disabled'}`}
        />
      )}
    </View>
  );
}
