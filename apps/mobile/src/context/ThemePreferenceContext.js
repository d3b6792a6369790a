import PropTypes from 'prop-types';
import { createContext, use, useEffect, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeContext, THEMES } from '../design-system/index.js';
import { openDeviceRecords } from '../services/recordStore.js';
import { usePlatform } from './PlatformContext.js';

const THEME_KEY = 'theme';

const ThemePreferenceContext = createContext(null);

/** Returns `{ preference, setPreference }`. A preference is 'system' or a key of `THEMES`. */
export function useThemePreference() {
  return use(ThemePreferenceContext);
}

/** Provides the theme, which is a setting of the phone and not of the account. */
export function ThemeProvider({ children }) {
  const { storage } = usePlatform();
  const colorScheme = useColorScheme();
  const [deviceRecords] = useState(() => openDeviceRecords(storage));
  const [preference, setPreference] = useState(null);

  useEffect(() => {
    deviceRecords
      .readRecord(THEME_KEY)
      .catch(() => null)
      .then((storedPreference) => setPreference(storedPreference ?? 'system'));
  }, [deviceRecords]);

  const value = useMemo(
    () => ({
      preference,
      setPreference(nextPreference) {
        setPreference(nextPreference);
        deviceRecords.cacheRecords({ [THEME_KEY]: nextPreference });
      },
    }),
    [preference, deviceRecords],
  );

  return (
    <ThemePreferenceContext value={value}>
      <ThemeContext value={THEMES[preference] ?? THEMES[colorScheme] ?? THEMES.light}>
        {preference && children}
      </ThemeContext>
    </ThemePreferenceContext>
  );
}

ThemeProvider.propTypes = { children: PropTypes.node.isRequired };
