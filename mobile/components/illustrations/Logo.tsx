import type { ReactElement } from 'react';
import { SvgXml } from 'react-native-svg';
import { createLogoSvg, ROUNDED_LOGO } from './logoSvg';
import type { IllustrationProps } from './RoundIllustration';

const LOGO_SVG = createLogoSvg(ROUNDED_LOGO);

export function Logo({ size = 48 }: IllustrationProps): ReactElement {
  return <SvgXml aria-hidden xml={LOGO_SVG} width={size} height={size} />;
}
