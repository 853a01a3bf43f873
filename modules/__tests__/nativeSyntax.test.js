const fs = require('node:fs');
const path = require('node:path');
const kotlin = require('@ast-grep/lang-kotlin');
const swift = require('@ast-grep/lang-swift');
const { parse, registerDynamicLanguage } = require('@ast-grep/napi');

registerDynamicLanguage({ kotlin, swift });

const modulesDirectory = path.dirname(__dirname);

function listSyntaxErrors(language, source) {
  const errorNodes = parse(language, source)
    .root()
    .findAll({ rule: { kind: 'ERROR' } });
  return errorNodes.map((node) => `line ${node.range().start.line + 1}: ${node.text()}`);
}

describe.each([
  { language: 'swift', extension: '.swift', invalidSource: 'func run( { let = }' },
  { language: 'kotlin', extension: '.kt', invalidSource: 'fun run( { val = }' },
])('$language', ({ language, extension, invalidSource }) => {
  const sourcePaths = fs
    .readdirSync(modulesDirectory, { recursive: true })
    .filter((filePath) => filePath.endsWith(extension) && !filePath.includes('android/build/'));

  test('the parser reports invalid source', () => {
    expect(listSyntaxErrors(language, invalidSource)).not.toEqual([]);
  });

  test.each(sourcePaths)('%s has no syntax error', (sourcePath) => {
    const source = fs.readFileSync(path.join(modulesDirectory, sourcePath), 'utf8');

    expect(listSyntaxErrors(language, source)).toEqual([]);
  });
});
