import { createContext, useContext } from 'react';
import { lightPalette, type Palette } from './palette';

export const PaletteContext = createContext<Palette>(lightPalette);

const stylesByPalette = new Map<Palette, Map<unknown, unknown>>();

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Builds a component's styles once per palette, not once per instance. */
export function useThemedStyles<Styles>(createStyles: (palette: Palette) => Styles): Styles {
  const palette = usePalette();
  const cache = stylesByPalette.get(palette) ?? new Map<unknown, unknown>();
  stylesByPalette.set(palette, cache);
  if (!cache.has(createStyles)) {
    cache.set(createStyles, createStyles(palette));
  }
  return cache.get(createStyles) as Styles;
}
