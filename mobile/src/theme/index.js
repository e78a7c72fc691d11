import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import { Appearance } from 'react-native';

import { dark, light } from './palettes';

// Read once, at launch, so that every style sheet can be static.
export const isDark = Appearance.getColorScheme() === 'dark';
export const colors = isDark ? dark : light;

export const space = (steps) => steps * 4;
export const edge = space(4);

export const radii = { pill: 8, control: 12, card: 16, sheet: 24, round: 999 };

export const sizes = {
  touch: 44,
  control: 52,
  column: 480,
  dialog: 360,
  icon: { small: 16, medium: 20, large: 24, hero: 44 },
  avatar: { small: 44, medium: 56, large: 88, hero: 168 },
  map: { strip: 108, window: 240 },
};

export const shadow = { boxShadow: '0 2px 10px rgba(26, 26, 46, 0.09)' };

export const fontFiles = { Figtree_400Regular, Figtree_600SemiBold, Figtree_800ExtraBold };
const [regular, semiBold, extraBold] = Object.keys(fontFiles);

const face = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

export const typography = {
  hero: face(extraBold, 36, 42),
  title: face(extraBold, 28, 34),
  heading: face(extraBold, 20, 26),
  strong: face(semiBold, 16, 22),
  body: face(regular, 16, 22),
  label: face(semiBold, 14, 20),
  small: face(regular, 14, 20),
  tag: face(semiBold, 12, 16),
  caption: face(regular, 12, 16),
  overline: { ...face(semiBold, 12, 16), letterSpacing: 0.6, textTransform: 'uppercase' },
};
