export const PAPER_SIZES_MM = {
  letter: { width: 215.9, height: 279.4 },
  a4: { width: 210, height: 297 },
};

export type Paper = keyof typeof PAPER_SIZES_MM;

const LETTER_REGIONS = ['US', 'CA', 'MX', 'CL', 'CO', 'CR', 'GT', 'PA', 'PH', 'PR', 'SV', 'VE'];

export function getDefaultPaper(region: string): Paper {
  return LETTER_REGIONS.includes(region) ? 'letter' : 'a4';
}
