import { PET, TAG } from '../../test/support/records';
import { renderPoster } from './poster';
import { renderTagSheet } from './tagSheet';

const MARKUP_NAME = '<b>Zoë</b> & "Łatka" 🐶';
const ESCAPED_NAME = '&#60;b&#62;Zoë&#60;/b&#62; &#38; &#34;Łatka&#34; 🐶';

it.each([
  ['tag sheet', () => renderTagSheet(TAG, MARKUP_NAME, 'a4')],
  ['poster', () => renderPoster({ ...PET, name: MARKUP_NAME }, null, 'a4')],
])('keeps a name as text on the %s', async (_name, renderHtml) => {
  const html = await renderHtml();

  expect(html).toContain(ESCAPED_NAME);
  expect(html).not.toContain('<b>');
});

it('leaves private details off the poster', async () => {
  expect(await renderPoster({ ...PET, publicFields: [] }, null, 'letter')).not.toMatch(
    /Beagle|555-0142/,
  );
});

it('prints a phone that is shown while the pet is lost', async () => {
  const pet = { ...PET, lostDetails: { ...PET.lostDetails, showPhone: true } };

  expect(await renderPoster(pet, null, 'letter')).toContain('(202) 555-0142');
});
