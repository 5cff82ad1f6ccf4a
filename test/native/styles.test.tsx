import { screen } from 'expo-router/testing-library';
import { execFileSync } from 'node:child_process';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { FONT_FAMILIES, PALETTES } from '@/theme/tokens';

import backupV2 from '../fixtures/backup-v2.json';
import { pressControl, renderWithRecords } from '../support/renderApp';
import { SCREEN_PATHS } from '../support/screenPaths';

const nativeCss = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli.js'), '--input', 'src/theme/global.css'],
  {
    env: { ...process.env, NATIVEWIND_OS: 'ios' },
    encoding: 'utf8',
    stdio: 'pipe',
  },
);

// On a phone, NativeWind compiles classes to style objects. The other suites run without that step.
beforeEach(() => {
  setupAllComponents();
  registerCSS(nativeCss, { inlineRem: 16 });
});

test.each(SCREEN_PATHS)('%s renders with compiled styles', async (path) => {
  const { crashReporter } = await renderWithRecords(path, {
    ...backupV2,
    settings: { theme: 'dark' },
  });
  expect(crashReporter.errors).toEqual([]);
  expect(screen.getAllByRole('heading')[0]).toHaveStyle({
    color: PALETTES.dark.primary,
    fontFamily: FONT_FAMILIES.bold,
  });
});

test('changing the theme restyles the open screen', async () => {
  await renderWithRecords('/settings', { settings: { theme: 'dark' } });
  await pressControl('Light', 'radio');
  expect(screen.getByRole('radio', { name: 'Light' })).toHaveStyle({
    backgroundColor: PALETTES.light['positive-soft'],
    minHeight: 48,
  });
  expect(screen.getByText('Theme')).toHaveStyle({ fontSize: 14, lineHeight: 20 });
});
