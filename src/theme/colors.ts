const darkTokens = {
  background: '#08131F',
  surface: '#101F2F',
  surfaceVariant: '#182B3F',
  onSurface: '#EEF6FC',
  onSurfaceVariant: '#9DB2C6',
  outline: '#6F88A0',
  outlineVariant: '#27405A',
  primary: '#7FD4FF',
  onPrimary: '#00263A',
  primaryContainer: '#123D58',
  bestLap: '#FFCB52',
  onBestLap: '#2B1F00',
  bestLapContainer: '#3A2F10',
  fastest: '#5BE3A8',
  slowest: '#FF9478',
  heartRate: '#FF7D9C',
  errorContainer: '#3F1D16',
  backdrop: 'rgba(0, 0, 0, 0.64)',
};

type ColorTokens = typeof darkTokens;

const lightTokens: ColorTokens = {
  background: '#F3F8FC',
  surface: '#FFFFFF',
  surfaceVariant: '#E4EEF6',
  onSurface: '#0B1C2C',
  onSurfaceVariant: '#4C6378',
  outline: '#6B8296',
  outlineVariant: '#CCDAE6',
  primary: '#00639A',
  onPrimary: '#FFFFFF',
  primaryContainer: '#CFE9FB',
  bestLap: '#7F5700',
  onBestLap: '#FFFFFF',
  bestLapContainer: '#FFEFC4',
  fastest: '#00714A',
  slowest: '#B23A1B',
  heartRate: '#BC2250',
  errorContainer: '#FFE9E2',
  backdrop: 'rgba(11, 28, 44, 0.48)',
};

/** Derives every remaining Material 3 role, so that none keeps Paper's default purple. */
function createColors(tokens: ColorTokens, inverseTokens: ColorTokens) {
  return {
    ...tokens,
    onBackground: tokens.onSurface,
    onPrimaryContainer: tokens.primary,
    secondary: tokens.primary,
    onSecondary: tokens.onPrimary,
    secondaryContainer: tokens.primaryContainer,
    onSecondaryContainer: tokens.primary,
    tertiary: tokens.bestLap,
    onTertiary: tokens.onBestLap,
    tertiaryContainer: tokens.bestLapContainer,
    onTertiaryContainer: tokens.bestLap,
    error: tokens.slowest,
    onError: tokens.onPrimary,
    onErrorContainer: tokens.slowest,
    surfaceDisabled: `${tokens.onSurface}1F`,
    onSurfaceDisabled: `${tokens.onSurface}61`,
    inverseSurface: inverseTokens.surfaceVariant,
    inverseOnSurface: inverseTokens.onSurface,
    inversePrimary: inverseTokens.primary,
    shadow: '#000000',
    scrim: '#000000',
    elevation: {
      level0: 'transparent',
      level1: tokens.surface,
      level2: tokens.surface,
      level3: tokens.surface,
      level4: tokens.surfaceVariant,
      level5: tokens.surfaceVariant,
    },
  };
}

export const darkColors = createColors(darkTokens, lightTokens);
export const lightColors = createColors(lightTokens, darkTokens);

export type ColorName = keyof ColorTokens;
