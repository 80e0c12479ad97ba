import en from '../../src/i18n/en.json';
import es from '../../src/i18n/es.json';
import { API_URL } from './addresses';
import { APP_SCENES } from './appScenes';
import { Owner } from './Owner';
import { PUBLIC_SCENES } from './publicScenes';

/** How long the document must stay unchanged before a scene counts as finished. */
const IDLE_DURATION_MS = 700;

/** Every screen and public page in each of its states. A scene opens its page and returns it. */
export const SCENES = { ...APP_SCENES, ...PUBLIC_SCENES };

async function loadDemoAccount() {
  const owner = await Owner.signIn('demo@example.com');
  const paths = [
    '/pets',
    '/tags',
    '/scans',
    '/documents',
    '/reminders',
    '/conversations',
    `/posts?authorId=${owner.session.userId}`,
  ];
  const [pets, tags, scans, documents, [reminder], [{ peer }], [post]] = await Promise.all(
    paths.map((path) => owner.listRecords(path)),
  );
  const findPet = (species) => pets.find((pet) => pet.species === species);
  return {
    owner,
    dog: findPet('dog'),
    cat: findPet('cat'),
    tag: tags.at(-1),
    scans,
    documents,
    reminder,
    peer,
    post,
  };
}

/** The demo account is shared, so its language is changed only in this browser's responses. */
function overrideUserLocale(page, locale) {
  return page.route(`${API_URL}/me`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), locale } });
  });
}

export function waitForIdleDocument(page) {
  return page.evaluate(
    (durationMs) =>
      new Promise((resolve) => {
        let timer = setTimeout(resolve, durationMs);
        new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(resolve, durationMs);
        }).observe(document, { subtree: true, childList: true, attributes: true });
      }),
    IDLE_DURATION_MS,
  );
}

/** Runs a scene with the given browser options, and returns its page once it has stopped changing. */
export async function openScene(scene, { openApp, openBrowser }, options) {
  const language = options.locale?.slice(0, 2) ?? 'en';
  const page = await scene({
    demo: await loadDemoAccount(),
    translate: (key) =>
      key.split('.').reduce((catalog, name) => catalog[name], { en, es }[language]),
    openPage: (url) => openBrowser(url, options),
    openScreen: (owner, path, addRoutes) =>
      openApp(owner, path, {
        ...options,
        async beforeLoad(newPage) {
          if (language !== 'en') await overrideUserLocale(newPage, language);
          await addRoutes?.(newPage);
        },
      }),
  });
  await page.getByRole('heading').first().waitFor();
  await waitForIdleDocument(page);
  return page;
}
