import { vars } from 'nativewind';
import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';

import { PALETTES, type ColorScheme, type Palette } from './tokens';

const ColorSchemeContext = createContext<ColorScheme>('dark');
const CSS_VARIABLES = { light: vars(PALETTES.light), dark: vars(PALETTES.dark) };

/** Returns the colors for props that take no class, such as SVG fills. */
export function usePalette(): Palette {
  return PALETTES[use(ColorSchemeContext)];
}

/** Defines the color variables. A modal needs its own scope, because it renders outside the root. */
export function ThemeScope({ children }: { children: ReactNode }) {
  return (
    <View className="flex-1 overflow-hidden" style={CSS_VARIABLES[use(ColorSchemeContext)]}>
      {children}
    </View>
  );
}

export function ThemeProvider({ scheme, children }: { scheme: ColorScheme; children: ReactNode }) {
  return (
    <ColorSchemeContext value={scheme}>
      <ThemeScope>{children}</ThemeScope>
    </ColorSchemeContext>
  );
}
