const { chromium } = require('@playwright/test');
const esbuild = require('esbuild');
const escapeHtml = require('escape-html');
const path = require('node:path');
const vm = require('node:vm');

const { chromiumLaunchOptions } = require('./chromium');

const projectDirectory = path.join(__dirname, '..');

/** In dp. */
const PREVIEW_SIZES = { small: { width: 172, height: 172 }, medium: { width: 360, height: 172 } };
const SAMPLE_CONTENT = {
  kind: 'countdown',
  heading: 'Sun, Jan 10',
  remainingDays: '18',
  remainingLabel: 'days remaining',
  status: 'Day 10 of 28',
  progress: 10 / 28,
  crewChangeLabel: 'Relief',
  crewChangeDate: 'Fri, Jan 29',
};

function loadLayoutModule() {
  const { outputFiles } = esbuild.buildSync({
    stdin: {
      contents: `export * from './src/services/widget/AndroidWidgetLayout'; export * from './src/theme/tokens';`,
      resolveDir: projectDirectory,
    },
    alias: { 'react-native': 'react-native-web' },
    bundle: true,
    jsx: 'automatic',
    platform: 'node',
    write: false,
  });
  const layoutModule = { exports: {} };
  vm.compileFunction(outputFiles[0].text, ['module', 'require'])(layoutModule, require);
  return layoutModule.exports;
}

function toCssDeclaration([name, value]) {
  const property = name === 'flexGap' ? 'gap' : name.replace(/[A-Z]/g, '-$&').toLowerCase();
  if (value === 'match_parent') return `${property}:100%`;
  return `${property}:${value}${typeof value === 'number' && name !== 'flex' ? 'px' : ''}`;
}

/** Translates the layout's FlexWidget and TextWidget elements to HTML. */
function renderHtml(element) {
  if (!element) return '';
  const { style, text = '', children } = element.props;
  if (!element.type.convertProps) return renderHtml(element.type(element.props));
  const css = Object.entries(style ?? {})
    .map(toCssDeclaration)
    .join(';');
  return `<div style="${css}">${escapeHtml(text)}${[children].flat().map(renderHtml).join('')}</div>`;
}

/** Writes the pictures that Android's widget picker shows. */
async function renderWidgetPreviews() {
  const { AndroidWidgetLayout, PALETTES } = loadLayoutModule();
  const browser = await chromium.launch(chromiumLaunchOptions);
  for (const [name, size] of Object.entries(PREVIEW_SIZES)) {
    const page = await browser.newPage({ viewport: size, deviceScaleFactor: 3 });
    const layout = AndroidWidgetLayout({ content: SAMPLE_CONTENT, size, palette: PALETTES.dark });
    await page.setContent(
      `<style>
        body { margin: 0; height: 100vh; font: 1em/1.33 Roboto, Arial, sans-serif; }
        div { display: flex; flex-direction: column; box-sizing: border-box; white-space: nowrap; }
      </style>${renderHtml(layout)}`,
    );
    await page.screenshot({
      path: path.join(projectDirectory, `assets/widget-${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

renderWidgetPreviews();
