import { configureFonts } from 'react-native-paper';

/** Each weight is a family of its own, named after its file. Never combine one with `fontWeight`. */
export const fontFamily = {
  regular: 'Barlow-Regular',
  medium: 'Barlow-Medium',
  semiBold: 'Barlow-SemiBold',
  bold: 'Barlow-Bold',
  figure: 'BarlowSemiCondensed-SemiBold',
} as const;

function createTextStyle(family: string, fontSize: number, lineHeight: number) {
  return { fontFamily: family, fontSize, lineHeight, fontWeight: '400', letterSpacing: 0 } as const;
}

const typeScale = configureFonts({
  config: {
    displayLarge: createTextStyle(fontFamily.bold, 56, 64),
    displayMedium: createTextStyle(fontFamily.bold, 44, 52),
    displaySmall: createTextStyle(fontFamily.bold, 36, 44),
    headlineLarge: createTextStyle(fontFamily.semiBold, 32, 40),
    headlineMedium: createTextStyle(fontFamily.semiBold, 28, 36),
    headlineSmall: createTextStyle(fontFamily.semiBold, 24, 30),
    titleLarge: createTextStyle(fontFamily.semiBold, 20, 26),
    titleMedium: createTextStyle(fontFamily.semiBold, 16, 22),
    titleSmall: createTextStyle(fontFamily.semiBold, 14, 20),
    bodyLarge: createTextStyle(fontFamily.regular, 16, 23),
    bodyMedium: createTextStyle(fontFamily.regular, 14, 20),
    bodySmall: createTextStyle(fontFamily.regular, 12, 16),
    labelLarge: createTextStyle(fontFamily.semiBold, 15, 20),
    labelMedium: createTextStyle(fontFamily.medium, 13, 16),
    labelSmall: createTextStyle(fontFamily.semiBold, 12, 16),
  },
});

export const fonts = {
  ...typeScale,
  default: { ...typeScale.default, fontFamily: fontFamily.regular },
};
