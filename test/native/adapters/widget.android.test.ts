import { AppRegistry } from 'react-native';
import { AndroidWidget } from 'react-native-android-widget/lib/commonjs/AndroidWidget';
import { createMMKV } from 'react-native-mmkv';

import { createHomeWidget } from '@/services/widget/widgetAdapter';
import { registerWidgetTask } from '@/services/widget/widgetTaskAdapter';
import { PALETTES } from '@/theme/tokens';

import { createTestServices } from '../../support/testServices';
import { buildWidgetPlan } from '../../support/widgetPlans';

const INSTANCES = [
  { widgetName: 'HitchSmall', widgetId: 1, width: 160, height: 190 },
  { widgetName: 'HitchMedium', widgetId: 2, width: 340, height: 190 },
];

// Only the native module is replaced, so the library itself builds the trees that it would draw.
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() },
}));
jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));

const storesById = new Map();
let clock;
let widget;
let runTask;

function listTexts(tree) {
  return tree.type === 'TextWidget' ? [tree.props.text] : tree.children.flatMap(listTexts);
}

/** Runs the periodic task at `timestamp`, and returns the light and dark trees that it draws. */
async function refreshAt(timestamp, instance = INSTANCES[0]) {
  clock.now = Date.parse(timestamp);
  AndroidWidget.drawWidgetById.mockClear();
  await runTask({ ...instance, widgetAction: 'WIDGET_UPDATE' });
  return AndroidWidget.drawWidgetById.mock.lastCall[0];
}

function listDrawnWidgets() {
  return AndroidWidget.drawWidgetById.mock.calls.map(([{ light }, , widgetId]) => [
    widgetId,
    light.props.accessibilityLabel,
  ]);
}

beforeEach(async () => {
  createMMKV.mockImplementation(({ id }) => {
    storesById.set(id, jest.requireActual('react-native-mmkv').createMMKV({ id }));
    return storesById.get(id);
  });
  AndroidWidget.getWidgetInfo.mockImplementation(async (name) =>
    INSTANCES.filter(({ widgetName }) => widgetName === name),
  );
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((_key, provideTask) => {
    runTask = provideTask();
  });
  clock = createTestServices().clock;
  widget = createHomeWidget(clock);
  registerWidgetTask(clock);
  await widget.showPlan(buildWidgetPlan());
});

test('a new plan redraws every widget, with a label for a screen reader', () => {
  const expectedLabel = 'Sun, Jan 10. Day 10 of 28. 18 days remaining. Relief, Fri, Jan 29';
  expect(listDrawnWidgets()).toEqual([
    [1, expectedLabel],
    [2, expectedLabel],
  ]);
});

test.each(INSTANCES)('three days later, the task draws day 13 on $widgetName', async (instance) => {
  const { light } = await refreshAt('2027-01-13T06:00:00Z', instance);
  expect(listTexts(light)).toEqual([
    'Wed, Jan 13',
    '15',
    'days remaining',
    'Day 13 of 28',
    'Relief',
    'Fri, Jan 29',
  ]);
});

test.each([
  ['VERTICAL', INSTANCES[0]],
  ['HORIZONTAL', INSTANCES[1]],
])('the size selects the %s layout', async (orientation, instance) => {
  const { light } = await refreshAt('2027-01-13T06:00:00Z', instance);
  expect(light.children[0].props.orientation).toBe(orientation);
});

test('the task follows a change of zone while the app is closed', async () => {
  clock.timeZone = 'America/Los_Angeles';
  expect(listTexts((await refreshAt('2027-01-13T06:00:00Z')).light)).toContain('Day 12 of 28');
});

test('after the plan ends, the task asks for the app to be opened', async () => {
  expect(listTexts((await refreshAt('2027-06-01T12:00:00Z')).light)).toContain('Open the app');
});

test('with a damaged plan, the task asks for the app to be opened', async () => {
  const store = storesById.get('hitchlight-widget');
  store.set(store.getAllKeys()[0], '[{');
  expect(listTexts((await refreshAt('2027-01-13T06:00:00Z')).light)).toContain('Open the app');
});

test('the task opens no store of records', async () => {
  await refreshAt('2027-01-13T06:00:00Z');
  expect([...storesById.keys()]).toEqual(['hitchlight-widget']);
});

test.each(['light', 'dark'])('the background follows the %s color scheme', async (colorScheme) => {
  const trees = await refreshAt('2027-01-13T06:00:00Z');
  expect(trees[colorScheme].props.backgroundColor).toBe(PALETTES[colorScheme].surface);
});

test('a tap opens the root URL', async () => {
  expect((await refreshAt('2027-01-13T06:00:00Z')).light.props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'hitchlight:///' },
  });
});

test('clearing removes the stored plan', async () => {
  await widget.clearPlan();
  expect(storesById.get('hitchlight-widget').getAllKeys()).toEqual([]);
});

test('clearing redraws every widget without a count', async () => {
  AndroidWidget.drawWidgetById.mockClear();
  await widget.clearPlan();
  const expectedLabel = 'Hitchlight. Open the app, to see your hitch here';
  expect(listDrawnWidgets()).toEqual([
    [1, expectedLabel],
    [2, expectedLabel],
  ]);
});
