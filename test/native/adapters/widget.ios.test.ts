import fs from 'node:fs';

import { createHomeWidget } from '@/services/widget/widgetAdapter';
import { PALETTES } from '@/theme/tokens';

import { JOB_ID } from '../../support/builders';
import { loadIosWidgetRuntime } from '../../support/iosWidgetRuntime';
import { buildWidgetPlan } from '../../support/widgetPlans';

/** What WidgetObject.swift writes to the app group's defaults. */
const mockDefaults = {};
jest.mock('expo-widgets/build/ExpoWidgets', () => ({
  Widget: class {
    constructor(_name, layout) {
      mockDefaults.layout = layout;
    }
    updateTimeline(entries) {
      mockDefaults.timeline = entries;
    }
  },
}));

const widget = createHomeWidget();
let renderLayout;

function readLibrarySource(...paths) {
  return paths.map((path) => fs.readFileSync(`node_modules/${path}`, 'utf8')).join('\n');
}

function flattenTree(node) {
  return node ? [node, ...[node.props.children].flat().flatMap(flattenTree)] : [];
}

function renderNodes({ props }, widgetFamily = 'systemSmall', colorScheme = 'light') {
  return flattenTree(renderLayout(mockDefaults.layout, props, { widgetFamily, colorScheme }));
}

function renderTexts(entry, widgetFamily) {
  return renderNodes(entry, widgetFamily).flatMap(({ props }) => props.text ?? []);
}

function findRootModifier(type, colorScheme) {
  const [root] = renderNodes(mockDefaults.timeline[0], 'systemSmall', colorScheme);
  return root.props.modifiers.find(({ $type }) => $type === type);
}

function renderEveryNode() {
  return ['systemSmall', 'systemMedium'].flatMap((widgetFamily) =>
    mockDefaults.timeline.flatMap((entry) => renderNodes(entry, widgetFamily)),
  );
}

function listLeafValues(value) {
  return value && typeof value === 'object'
    ? Object.values(value).flatMap(listLeafValues)
    : [value];
}

beforeAll(() => {
  renderLayout = loadIosWidgetRuntime();
});
beforeEach(() => widget.showPlan(buildWidgetPlan()));

test.each(['systemSmall', 'systemMedium'])('three days later, %s shows day 13', (widgetFamily) => {
  const now = Date.parse('2027-01-13T06:00:00Z');
  const entry = mockDefaults.timeline.findLast(({ timestamp }) => timestamp <= now);
  expect(renderTexts(entry, widgetFamily)).toEqual([
    'Wed, Jan 13',
    '15',
    'days remaining',
    'Day 13 of 28',
    'Relief',
    'Fri, Jan 29',
  ]);
});

test('the last entry asks for the app to be opened', () => {
  expect(renderTexts(mockDefaults.timeline.at(-1))).toContain('Open the app');
});

test('clearing leaves only the request to open the app', async () => {
  await widget.clearPlan();
  expect(mockDefaults.timeline.map((entry) => renderTexts(entry))).toEqual([
    ['Hitchlight', 'Open the app', 'to see your hitch here'],
  ]);
});

test('the placeholder, which has no props, renders no text', () => {
  expect(renderTexts({ props: {} })).toEqual([]);
});

test.each(['light', 'dark'])('the background follows the %s color scheme', (colorScheme) => {
  expect(findRootModifier('containerBackground', colorScheme).style.color).toBe(
    PALETTES[colorScheme].surface,
  );
});

test('a tap opens the root URL', () => {
  expect(findRootModifier('widgetURL').url).toBe('hitchlight:///');
});

test('a screen reader gets one label', () => {
  expect(findRootModifier('accessibilityLabel').label).toBe(
    'Sun, Jan 10. Day 10 of 28. 18 days remaining. Relief, Fri, Jan 29',
  );
});

test('the timeline holds no null, which a property list cannot store', async () => {
  await widget.showPlan(buildWidgetPlan({ jobs: [{ id: JOB_ID, lastDay: '2027-02-05' }] }));
  const types = listLeafValues(mockDefaults.timeline).map((value) => typeof value);
  expect(new Set(types)).toEqual(new Set(['string', 'number']));
});

test('the extension’s Swift source handles every view', () => {
  const source = readLibrarySource('expo-widgets/ios/Widgets/DynamicView.swift');
  const types = new Set(renderEveryNode().map(({ type }) => type));
  expect([...types].filter((type) => !source.includes(`case "${type}":`))).toEqual([]);
});

test('the extension’s Swift source registers every modifier', () => {
  const source = readLibrarySource(
    '@expo/ui/ios/Modifiers/ViewModifierRegistry.swift',
    'expo-widgets/ios/Widgets/WidgetModifiers.swift',
  );
  const modifiers = renderEveryNode().flatMap(({ props }) => props.modifiers ?? []);
  const types = new Set(modifiers.map(({ $type }) => $type));
  expect([...types].filter((type) => !source.includes(`register("${type}")`))).toEqual([]);
});
