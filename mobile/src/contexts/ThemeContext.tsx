import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { palettes, type Colors, type ColorScheme } from '@/theme/tokens';

export type ThemePreference = ColorScheme | 'system';

interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  preference: ThemePreference;
  setPreference: (preference: ThemePreference) => void;
}

const storageKey = 'classtally.themePreference';

/** The default value lets an error boundary above the provider draw themed parts. */
const ThemeContext = createContext<Theme>({
  scheme: 'dark',
  colors: palettes.dark,
  preference: 'system',
  setPreference: () => undefined,
});

async function loadPreference(): Promise<ThemePreference> {
  const storedValue = await AsyncStorage.getItem(storageKey).catch(() => null);
  return storedValue === 'dark' || storedValue === 'light' ? storedValue : 'system';
}

/** Renders nothing until the stored preference is read, so that the wrong scheme never flashes. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement | null {
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const [preference, setPreference] = useState<ThemePreference>();

  useEffect(() => {
    void loadPreference().then(setPreference);
  }, []);

  const theme = useMemo((): Theme | undefined => {
    if (preference === undefined) return undefined;
    const scheme = preference === 'system' ? systemScheme : preference;
    return {
      scheme,
      colors: palettes[scheme],
      preference,
      setPreference: (nextPreference) => {
        setPreference(nextPreference);
        void AsyncStorage.setItem(storageKey, nextPreference);
      },
    };
  }, [preference, systemScheme]);

  return theme ? <ThemeContext.Provider value={theme}>{children}</ThemeContext.Provider> : null;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
