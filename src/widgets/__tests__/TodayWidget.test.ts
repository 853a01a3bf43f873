import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';

import { darkColors, lightColors } from '@/design/colors';

import { TodayWidget } from '../TodayWidget';
import { EMPTY_CONTENT } from '../widgetContent';
import { widgetThemes } from '../widgetTheme';
import { buildTimeline } from './buildTimeline';

const REPOSITORY_ROOT = path.join(__dirname, '../../..');
const LIBRARY_ROOT = path.dirname(require.resolve('expo-widgets/package.json'));
const FAMILIES = ['systemSmall', 'systemMedium', 'systemLarge'];

const buildContent = (doses) => buildTimeline({ now: '2027-03-01T09:00', doses })[0].content;
const planContent = buildContent({ '2027-03-01T07:00': 'injected', '2027-03-01T08:30': 'pending' });
const overflowContent = buildContent(
  Object.fromEntries(
    [10, 11, 12, 13, 14, 15, 16].map((hour) => [`2027-03-01T${hour}:00`, 'pending']),
  ),
);

const STATES = [
  ['empty', EMPTY_CONTENT, 'Add a peptide'],
  ['due', planContent, 'Dose due'],
  ['all done', buildContent({ '2027-03-01T08:00': 'injected' }), 'All done'],
  ['no dose today', buildContent({ '2027-03-02T08:00': 'pending' }), 'No doses today'],
  ['more than fits', overflowContent, 'Next dose'],
  [
    'out of date',
    buildTimeline({ now: '2027-03-01T09:00', doses: {} }).at(-1).content,
    'Open Dosemark',
  ],
];

let runtime;

// The JavaScript runtime that Xcode bundles into the widget extension.
beforeAll(() => {
  execFileSync(process.execPath, [`${LIBRARY_ROOT}/scripts/build-bundle.mjs`, REPOSITORY_ROOT], {
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1' },
  });
  runtime = vm.createContext();
  vm.runInContext(
    fs.readFileSync(`${LIBRARY_ROOT}/bundle/build/ExpoWidgets.bundle`, 'utf8'),
    runtime,
  );
  runtime.__expoWidgetLayout = vm.runInContext(`(${TodayWidget})`, runtime);
}, 180_000);

function listNodes(node) {
  if (!node) return [];
  return [node, ...[node.props.children].flat().flatMap(listNodes)];
}

/** Returns every node of the output, starting with the root. */
function renderWidget(content, widgetFamily, environment = {}) {
  const tree = runtime.__expoWidgetRender(content ? { content, themes: widgetThemes } : {}, {
    widgetFamily,
    colorScheme: 'light',
    widgetRenderingMode: 'fullColor',
    widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 },
    ...environment,
  });
  return listNodes(tree);
}

const listTexts = (nodes) => nodes.flatMap((node) => node.props.text ?? []);
const findModifier = (node, type) => node.props.modifiers?.find(({ $type }) => $type === type);

describe.each(FAMILIES)('%s', (family) => {
  test.each(STATES)('renders the %s state', (_, content, expectedText) => {
    expect(listTexts(renderWidget(content, family))).toContain(expectedText);
  });

  test.each(STATES)('the %s state uses only views that the extension draws', (_, content) => {
    const viewSwitch = fs.readFileSync(`${LIBRARY_ROOT}/ios/Widgets/DynamicView.swift`, 'utf8');
    const types = renderWidget(content, family).map((node) => node.type);

    expect(types.filter((type) => !viewSwitch.includes(`case "${type}":`))).toEqual([]);
  });

  test('the placeholder renders without props', () => {
    const [root] = renderWidget(null, family);

    expect(findModifier(root, 'containerBackground')).toMatchObject({ container: 'widget' });
  });

  test('a tap opens the Log sheet of the dose that is due', () => {
    const [root] = renderWidget(planContent, family);

    expect(findModifier(root, 'widgetURL').url).toBe('dosemark:///?doseItemId=item-1');
  });

  test('a tap on the empty state opens the library', () => {
    const [root] = renderWidget(EMPTY_CONTENT, family);

    expect(findModifier(root, 'widgetURL').url).toBe('dosemark:///library');
  });

  test('every compound name is privacy-sensitive', () => {
    const flags = renderWidget(planContent, family)
      .filter((node) => node.props.text?.includes('BPC-157'))
      .map((node) => findModifier(node, 'privacySensitive')?.sensitive);

    expect(new Set(flags)).toEqual(new Set([true]));
  });

  test.each([
    ['light', lightColors, darkColors],
    ['dark', darkColors, lightColors],
  ])('uses the %s colors', (colorScheme, expectedColors, otherColors) => {
    const json = JSON.stringify(renderWidget(planContent, family, { colorScheme })[0]);

    expect(json).toContain(expectedColors.headerTop);
    expect(json).not.toContain(otherColors.headerTop);
  });
});

test.each([
  ['systemMedium', '+4 more'],
  ['systemLarge', '+3 more'],
])('%s counts the doses that do not fit as %s', (family, expectedText) => {
  expect(listTexts(renderWidget(overflowContent, family))).toContain(expectedText);
});

test('the large widget links recent activity to History and adherence to Progress', () => {
  const destinations = renderWidget(planContent, 'systemLarge').map(
    (node) => node.props.destination,
  );

  expect(destinations).toEqual(
    expect.arrayContaining(['dosemark:///history', 'dosemark:///progress']),
  );
});

test('a tinted Home Screen gets no opaque fill behind text', () => {
  const fills = renderWidget(planContent, 'systemLarge', { widgetRenderingMode: 'accented' })
    .flatMap((node) => findModifier(node, 'background') ?? [])
    .map(({ style }) => style.color);

  expect(new Set(fills)).toEqual(new Set([widgetThemes.light.translucentFill]));
});

test('iOS 16 gets an ordinary background', () => {
  const [root] = renderWidget(planContent, 'systemSmall', { widgetContentMargins: undefined });

  expect(findModifier(root, 'background').style.type).toBe('linearGradient');
});
