import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './support/fixtures';
import { openScene, SCENES, waitForIdleDocument } from './support/scenes';

for (const [sceneName, scene] of Object.entries(SCENES)) {
  test(`${sceneName} has no axe violation in either theme`, async ({ openApp, openBrowser }) => {
    const page = await openScene(scene, { openApp, openBrowser }, {});

    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await waitForIdleDocument(page);
      const { violations } = await new AxeBuilder({ page }).analyze();

      expect(violations.map(({ id, nodes }) => `${colorScheme} ${id}: ${nodes[0].html}`)).toEqual(
        [],
      );
    }
  });
}
