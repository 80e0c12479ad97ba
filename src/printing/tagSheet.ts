import type { Tag } from '@/contract/api.gen';
import { PRINT_COLORS, TAG_COLORS } from '@/design/tokens';
import type { Paper } from '@/domain/paper';
import { groupCharacters } from '@/domain/text';
import { i18n } from '@/i18n/i18n';

import { escapeHtml, renderPrintDocument, renderQrSvg } from './html';

const TAG_WIDTHS_MM = [25, 32, 50];
const COPY_COUNT = 3;

// One em is a tenth of a tag's width, so that one layout serves every size.
const STYLE = `
  h1 { font-size: 16pt; }
  h2 { margin: 5mm 0 2mm; font-size: 10pt; }
  body > p { font-size: 9pt; }
  .ruler { width: 50mm; margin-top: 2mm; border: solid 0.3mm; border-top: 0; text-align: center; }
  .copies { display: flex; gap: 7mm; padding: 1mm; }
  .tag { width: 10em; height: 13.4em; padding: 0.5em 0.6em; border-radius: 1.2em;
    outline: dashed 0.3mm ${PRINT_COLORS.ink}; outline-offset: 0.3mm;
    display: flex; flex-direction: column; justify-content: space-between;
    color: ${PRINT_COLORS.paper}; text-align: center; line-height: 1.15; }
  .tag svg { flex: none; width: 8.4em; margin: 0 auto; border-radius: 0.5em; }
  .name { overflow: hidden; font-weight: 700; text-overflow: ellipsis; white-space: nowrap; }
  .code { font: 700 0.85em monospace; }
  .small { font-size: 0.6em; }`;

/** A page of tags at true size, with cut lines. */
export async function renderTagSheet(tag: Tag, petName: string, paper: Paper): Promise<string> {
  const qrSvg = await renderQrSvg(tag.url);
  const renderTag = (widthMm: number): string => `
    <div class="tag" style="font-size: ${widthMm / 10}mm; background: ${TAG_COLORS[tag.colour]}">
      <p class="name">${escapeHtml(petName)}</p>
      ${qrSvg}
      <p class="small">${escapeHtml(tag.caption)}</p>
      <p class="code">${groupCharacters(tag.code)}</p>
      <p class="small">${escapeHtml(new URL(tag.url).host)}</p>
    </div>`;
  const rows = TAG_WIDTHS_MM.map(
    (widthMm) =>
      `<h2>${widthMm} mm</h2><div class="copies">${renderTag(widthMm).repeat(COPY_COUNT)}</div>`,
  );
  const title = i18n.t('tagSheet.title', { name: petName });
  const instructions = i18n.t('tagSheet.instructions');
  return renderPrintDocument(
    paper,
    STYLE,
    `<h1>${escapeHtml(title)}</h1><p>${instructions}</p><p class="ruler">50 mm</p>${rows.join('')}`,
  );
}
