import { test } from './support/fixtures';
import { openScene, SCENES } from './support/scenes';

const VARIANTS = {
  light: { colorScheme: 'light' },
  dark: { colorScheme: 'dark' },
  'small-spanish': { viewport: { width: 320, height: 568 }, locale: 'es-MX' },
};

for (const [variantName, options] of Object.entries(VARIANTS)) {
  for (const [sceneName, scene] of Object.entries(SCENES)) {
    test(`${variantName} ${sceneName}`, async ({ openApp, openBrowser }) => {
      const page = await openScene(
        scene,
        { openApp, openBrowser },
        { ...options, deviceScaleFactor: 2 },
      );
      await page.screenshot({ path: `screenshots/${variantName}/${sceneName}.png` });
    });
  }
}
