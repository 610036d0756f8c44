import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { palette } from './palette';
import { RoundIllustration, type IllustrationProps } from './RoundIllustration';

export function LanguageIllustration({ size }: IllustrationProps): ReactElement {
  return (
    <RoundIllustration size={size} background={palette.mintPale}>
      <Path d="M36 28H72Q82 28 82 38V66Q82 76 72 76H48L36 87V76Q26 76 26 66V38Q26 28 36 28Z" fill={palette.indigo} />
      <Path
        d="M98 42H128Q138 42 138 52V78Q138 88 128 88V99L116 88H98Q88 88 88 78V52Q88 42 98 42Z"
        fill={palette.skyDark}
      />
      <Path
        d="M60 84H94Q104 84 104 94V122Q104 132 94 132H84L77 143L70 132H60Q50 132 50 122V94Q50 84 60 84Z"
        fill={palette.yellow}
      />
      <G fill="none" strokeWidth={4.5} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M43 65L54 39L65 65M47 57H61" stroke={palette.white} />
        <Path d="M121 77V53H113A7 7 0 0 0 113 67H121M113 67L106 77" stroke={palette.white} />
        <Path d="M81 94C72 90 66 101 76 105L83 103C65 108 66 128 85 121" stroke={palette.indigo} />
      </G>
    </RoundIllustration>
  );
}
