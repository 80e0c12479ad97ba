import type { Pet } from '@/contract/api.gen';
import { SPECIES_ART } from '@/design/art.gen';
import { LIGHT_COLORS, PRINT_COLORS } from '@/design/tokens';
import { type Paper, PAPER_SIZES_MM } from '@/domain/paper';
import { getPublicDetails } from '@/domain/pets';
import { countCodePoints, joinDetails } from '@/domain/text';
import { describeAppearance } from '@/i18n/descriptions';
import { formatPhone } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';

import { escapeHtml, renderPrintDocument, renderQrSvg } from './html';

/** The page's margins, and slack so that rounding adds no second page. */
const VERTICAL_MARGINS_MM = 28;
const LONG_NAME_LENGTH = 16;

const STYLE = `
  main { display: flex; flex-direction: column; gap: 4mm; text-align: center; }
  h1 { border-radius: 4mm; background: ${LIGHT_COLORS.danger}; color: ${PRINT_COLORS.paper};
    font-size: 84pt; line-height: 1.15; white-space: nowrap; }
  figure { position: relative; flex: 1; }
  figure > * { position: absolute; inset: 0; width: 100%; height: 100%; object-fit: contain; }
  h2 { line-height: 1.1; }
  p { font-size: 18pt; }
  .flags { color: ${LIGHT_COLORS.danger}; font-weight: 700; }
  footer { display: flex; gap: 4mm; align-items: center; border-top: solid 0.6mm; text-align: left;
    }
  footer svg { flex: none; width: 54mm; margin-top: 1mm; }
  .action { font-size: 22pt; font-weight: 700; }
  .phone { font-size: 34pt; font-weight: 700; }
  .address { font-size: 13pt; }`;

/** A one-page poster with public details only. photoBase64 is a JPEG; without it, species art stands in. */
export async function renderPoster(
  pet: Pet,
  photoBase64: string | null,
  paper: Paper,
): Promise<string> {
  const details = getPublicDetails(pet);
  const renderParagraph = (text: string | null, className = ''): string =>
    text ? `<p class="${className}">${escapeHtml(text)}</p>` : '';
  const { lastSeen } = pet.lostDetails;
  const body = `
    <main style="height: ${PAPER_SIZES_MM[paper].height - VERTICAL_MARGINS_MM}mm">
      <h1>${i18n.t('poster.headline')}</h1>
      <figure>${photoBase64 ? `<img alt="" src="data:image/jpeg;base64,${photoBase64}">` : SPECIES_ART[details.species ?? 'other']}</figure>
      <h2 style="font-size: ${countCodePoints(pet.name) > LONG_NAME_LENGTH ? 26 : 46}pt">${escapeHtml(pet.name)}</h2>
      <div>
        ${renderParagraph(describeAppearance(details))}
        ${renderParagraph(lastSeen && i18n.t('lost.lastSeenAt', { place: lastSeen }))}
        ${renderParagraph(joinDetails(pet.careFlags.map((flag) => i18n.t(`careFlags.${flag}`))), 'flags')}
      </div>
      <footer>
        ${await renderQrSvg(pet.publicUrl)}
        <div>
          ${renderParagraph(i18n.t('poster.action'), 'action')}
          ${renderParagraph(details.phone && formatPhone(details.phone), 'phone')}
          ${renderParagraph(pet.publicUrl.replace(/^https?:\/\//, ''), 'address')}
        </div>
      </footer>
    </main>`;
  return renderPrintDocument(paper, STYLE, body);
}
