import { APP_SCENES } from './support/appScenes';
import { test } from './support/fixtures';
import { openScene, SCENES, waitForIdleDocument } from './support/scenes';

const VARIANTS = {
  light: { colorScheme: 'light' },
  dark: { colorScheme: 'dark' },
  'small-spanish': { viewport: { width: 320, height: 568 }, locale: 'es-MX' },
  'large-text': {},
};

/** Approximates a phone's 200% font size. The app limits the scaling of icons, tabs and titles. */
function doubleFontSizes() {
  const texts = [...document.querySelectorAll('[dir=auto], input, textarea')].filter(
    (element) => !element.closest('[aria-hidden=true], [role=tab][aria-label], h1'),
  );
  const sizes = texts.map((element) => parseFloat(getComputedStyle(element).fontSize));
  texts.forEach((element, index) => {
    for (const { style } of [element, ...element.querySelectorAll('span')])
      Object.assign(style, { fontSize: `${2 * sizes[index]}px`, lineHeight: 1.3 });
  });
}

for (const [variantName, options] of Object.entries(VARIANTS)) {
  for (const [sceneName, scene] of Object.entries(
    variantName === 'large-text' ? APP_SCENES : SCENES,
  )) {
    test(`${variantName} ${sceneName}`, async ({ openApp, openBrowser }) => {
      const page = await openScene(
        scene,
        { openApp, openBrowser },
        { ...options, deviceScaleFactor: 2 },
      );
      if (variantName === 'large-text') {
        await page.evaluate(doubleFontSizes);
        await waitForIdleDocument(page);
      }
      await page.screenshot({ path: `screenshots/${variantName}/${sceneName}.png` });
    });
  }
}
