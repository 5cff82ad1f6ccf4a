import { screen } from 'expo-router/testing-library';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { StyleSheet } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { FONT_FAMILIES, PALETTES } from '@/theme/tokens';

import backupV2 from '../fixtures/backup-v2.json';
import { pressControl, renderWithRecords } from '../support/renderApp';
import { SCREEN_PATHS } from '../support/screenStates';

const nativeCss = execFileSync(
  process.execPath,
  [
    require.resolve('tailwindcss/lib/cli.js'),
    '--no-autoprefixer',
    '--input',
    'src/theme/global.css',
  ],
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

test('every class compiles to a native style without a warning', () => {
  const { rules } = cssToReactNativeRuntime(nativeCss, { inlineRem: 16 });
  const sourceWords = new Set(
    fs
      .readdirSync('src', { recursive: true })
      .filter((name) => name.endsWith('.tsx'))
      .flatMap((name) => fs.readFileSync(`src/${name}`, 'utf8').match(/(['"`]).*?\1/g) ?? [])
      .flatMap((literal) => literal.split(/[\s'"`]/)),
  );
  // These are prop names and values that happen to be class names too.
  for (const word of ['fixed', 'grid', 'overline', 'tabular-nums']) sourceWords.delete(word);
  const classesWithWarnings = Object.entries(rules)
    .filter(([name, { warnings }]) => sourceWords.has(name) && warnings?.length)
    .map(([name]) => name);
  expect(classesWithWarnings).toEqual([]);
});

test('a total has a line above it and no box', async () => {
  await renderWithRecords('/check/2027-02-19', backupV2);
  let line = screen.getByText('Gross');
  while (!StyleSheet.flatten(line.props.style)?.borderTopWidth) line = line.parent;
  expect(StyleSheet.flatten(line.props.style).borderWidth).toBeUndefined();
});

test('no border color also sets a width', () => {
  const colorRules = Object.keys(PALETTES.dark).flatMap(
    (name) => nativeCss.match(new RegExp(`\\.border-${name} \\{[^}]*\\}`, 'g')) ?? [],
  );
  expect(colorRules.join()).toContain('border-color');
  expect(colorRules.join()).not.toContain('width');
});

test('changing the theme restyles the open screen', async () => {
  await renderWithRecords('/settings', { settings: { theme: 'dark' } });
  await pressControl('Light', 'radio');
  expect(screen.getByRole('radio', { name: 'Light' })).toHaveStyle({
    backgroundColor: PALETTES.light['positive-soft'],
    minHeight: 44,
  });
  expect(screen.getByText('Theme')).toHaveStyle({ fontSize: 14, lineHeight: 20 });
});
