import { toString as renderQrCode } from 'qrcode';

import { PRINT_COLORS } from '@/design/tokens';
import type { Paper } from '@/domain/paper';
import { i18n } from '@/i18n/i18n';

/** The blank margin that the QR standard requires, in modules. */
const QUIET_ZONE_MODULE_COUNT = 4;

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function renderQrSvg(url: string): Promise<string> {
  return renderQrCode(url, { type: 'svg', margin: QUIET_ZONE_MODULE_COUNT });
}

export function renderPrintDocument(paper: Paper, style: string, body: string): string {
  return `<!doctype html>
<html lang="${i18n.language}">
<meta charset="utf-8">
<title>Pawhail</title>
<style>
  @page { size: ${paper}; margin: 12mm; }
  * { box-sizing: border-box; margin: 0; }
  body { color: ${PRINT_COLORS.ink}; font-family: system-ui, sans-serif; overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact; }
  svg { display: block; }
  ${style}
</style>
<body>${body}</body>
</html>`;
}
