const fs = require('node:fs');
const path = require('node:path');

const { darkColors, lightColors } = require('@/design/colors');

const SOURCE_DIRECTORY = path.join(__dirname, '../today-widget/android/src/main');

const readSource = (filePath) => fs.readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8');
const listMatches = (text, pattern) =>
  Array.from(text.matchAll(pattern), ([, type, name]) => `${type}/${name}`);

test.each([
  ['values', lightColors],
  ['values-night', darkColors],
])('%s/colors.xml equals the palette of the app', (directory, palette) => {
  const matches = readSource(`res/${directory}/colors.xml`).matchAll(
    /"today_widget_(\w+)">(#\w+)/g,
  );
  const colors = Array.from(matches, ([, name, value]) => [
    name.replace(/_(.)/g, (_, letter) => letter.toUpperCase()),
    value,
  ]);

  expect(colors).not.toEqual([]);
  expect(palette).toMatchObject(Object.fromEntries(colors));
});

test('every resource that the Kotlin and XML reference is defined', () => {
  const filePaths = fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((filePath) => /\.(kt|xml)$/.test(filePath));
  const source = filePaths.map(readSource).join('\n');
  const definitions = [
    ...listMatches(filePaths.join('\n'), /(drawable|layout|xml)[/\\](\w+)\.xml/g),
    ...listMatches(source, /<(color|dimen|string|style) name="(\w+)"/g),
    ...listMatches(source, /@\+(id)\/(\w+)/g),
  ];
  const references = [
    ...listMatches(source, /(?<!android\.)\bR\.(\w+)\.(\w+)/g),
    ...listMatches(source, /@(\w+)\/(\w+)/g),
  ];

  expect(references).not.toEqual([]);
  expect(references.filter((reference) => !definitions.includes(reference))).toEqual([]);
});
