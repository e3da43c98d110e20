import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

export const FONT_ASSETS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

/** Each weight is its own family, because Android cannot pick a weight of a loaded font. */
export const FONT_FAMILIES = {
  400: 'Inter_400Regular',
  500: 'Inter_500Medium',
  600: 'Inter_600SemiBold',
  700: 'Inter_700Bold',
};

const createVariant = (fontSize, lineHeight, weight, letterSpacing = 0) => ({
  fontFamily: FONT_FAMILIES[weight],
  fontWeight: 'normal',
  fontSize,
  lineHeight,
  letterSpacing,
});

export const typography = {
  displayLarge: createVariant(64, 72, 700, -2.5),
  display: createVariant(46, 52, 700, -1.6),
  titleLarge: createVariant(28, 34, 700, -0.8),
  title: createVariant(22, 28, 700, -0.5),
  heading: createVariant(17, 22, 700, -0.3),
  bodyStrong: createVariant(16, 22, 600, -0.25),
  body: createVariant(15, 20, 400, -0.1),
  label: createVariant(14, 18, 600, -0.1),
  caption: createVariant(13, 18, 500, -0.1),
  captionSmall: createVariant(12, 16, 600),
};

const MAX_TITLE_LENGTH = 32;

/** Returns the variant for a record's name on its detail screen, where a long name is shown in full. */
export const getNameVariant = (name) => (name.length > MAX_TITLE_LENGTH ? 'heading' : 'title');
