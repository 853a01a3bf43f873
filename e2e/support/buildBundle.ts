import { chromium, type FullConfig } from '@playwright/test';

const COLD_BUILD_TIMEOUT_MS = 600_000;

/** Metro builds on the first request. Making it here keeps the build out of the tests' timeouts. */
export default async function buildBundle({ projects }: FullConfig): Promise<void> {
  const { baseURL, launchOptions } = projects[0]?.use ?? {};
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage({ baseURL });
    page.setDefaultTimeout(COLD_BUILD_TIMEOUT_MS);
    const failure = new Promise((_, reject) => {
      page.on('pageerror', reject);
      page.on('response', (response) => {
        if (response.status() >= 500) reject(new Error(`Metro failed on ${response.url()}.`));
      });
    });
    const launch = page.goto('/').then(() => page.getByText('I understand').waitFor());
    await Promise.race([launch, failure]);
  } finally {
    await browser.close();
  }
}
