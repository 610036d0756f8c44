import { colors } from '../../theme/tokens';
import { BLADE_ANGLES, BLADE_PATH, GABLE_PATH } from './shapes/paths';
import { palette } from './palette';

interface LogoOptions {
  /** The corner radius of the background in a 160 × 160 view box. null leaves the background transparent. */
  cornerRadius: number | null;
  markScale: number;
}

export const ROUNDED_LOGO: LogoOptions = { cornerRadius: 38, markScale: 1 };

/** Returns the logo as SVG markup, the one source of the `Logo` component, the app icons and the splash image. */
export function createLogoSvg({ cornerRadius, markScale }: LogoOptions): string {
  const blades = BLADE_ANGLES.map((angle) => `<path d="${BLADE_PATH}" transform="rotate(${angle})"/>`);
  const background =
    cornerRadius === null ? '' : `<rect width="160" height="160" rx="${cornerRadius}" fill="${colors.accentStrong}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 160 160">
    ${background}
    <g transform="translate(80 80) scale(${markScale}) translate(0 48)" stroke-linejoin="round" stroke-linecap="round">
      <path d="M-58-45L-39-81L0-99L39-81L58-45" fill="none" stroke="${palette.yellow}" stroke-width="8"/>
      <path d="${GABLE_PATH}" fill="${palette.white}" stroke="${palette.white}" stroke-width="5"/>
      <g transform="translate(0 -38) scale(0.64)" fill="${colors.accentStrong}">
        ${blades.join('')}
        <circle r="10"/>
      </g>
    </g>
  </svg>`;
}
