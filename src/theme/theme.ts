import { MD3DarkTheme, MD3LightTheme, useTheme } from 'react-native-paper';

import { darkColors, lightColors } from './colors';
import { fonts } from './typography';

export const lightTheme = { ...MD3LightTheme, colors: lightColors, fonts };
export const darkTheme = { ...MD3DarkTheme, colors: darkColors, fonts };

export type AppTheme = typeof lightTheme;

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
