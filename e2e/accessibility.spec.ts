import { AxeBuilder } from '@axe-core/playwright';

import { TOURS } from './screens';
import { COLOR_SCHEMES } from './screens/tour';
import { expect, test } from './support/test';

for (const { name, launch, walk } of TOURS.filter(({ isAudited }) => isAudited)) {
  test(`the ${name} screens have no serious axe violation in either theme`, async ({
    app,
    page,
  }) => {
    const findings: string[] = [];
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await app.launch(launch);

    await walk(app, async (stateName) => {
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await app.waitUntilIdle();
        const { violations } = await new AxeBuilder({ page })
          .setLegacyMode()
          .options({ resultTypes: ['violations'] })
          .analyze();
        for (const { id, impact, nodes } of violations) {
          if (impact !== 'serious' && impact !== 'critical') continue;
          findings.push(`${stateName}, ${colorScheme}: ${id} at ${nodes[0]?.html}`);
        }
      }
    });

    expect(findings).toEqual([]);
  });
}
