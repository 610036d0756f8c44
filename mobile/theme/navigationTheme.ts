import { DefaultTheme, type Theme } from '@react-navigation/native';
import { colors } from './tokens';

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.accentStrong,
    background: colors.page,
    card: colors.page,
    text: colors.ink,
    border: colors.divider,
    notification: colors.danger,
  },
};
