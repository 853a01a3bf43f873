/** Renders each SVG in assets/source to the PNG of the same name in assets. */
const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');

const ASSETS_DIRECTORY = path.join(__dirname, '..', 'assets');
const SOURCE_DIRECTORY = path.join(ASSETS_DIRECTORY, 'source');
const IMAGE_SIZE = 1024;

async function renderAssets(executablePath) {
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const fileName of fs.readdirSync(SOURCE_DIRECTORY)) {
    const svg = fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8');
    await page.setContent(`<body style="margin: 0">${svg}</body>`);
    const outputPath = path.join(ASSETS_DIRECTORY, `${path.parse(fileName).name}.png`);
    await page.screenshot({ path: outputPath, omitBackground: true });
  }
  await browser.close();
}

const [chromiumPath] = process.argv.slice(2);
if (!chromiumPath) throw new Error('Usage: node scripts/renderAssets.js CHROMIUM_PATH');
renderAssets(chromiumPath);
