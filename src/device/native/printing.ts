import { printAsync } from 'expo-print';

import { isPlainObject } from '@/domain/changedFields';
import { type Paper, PAPER_SIZES_MM } from '@/domain/paper';

const POINTS_PER_MM = 72 / 25.4;

export async function printHtml(html: string, paper: Paper): Promise<void> {
  const { width, height } = PAPER_SIZES_MM[paper];
  try {
    await printAsync({
      html,
      width: Math.round(width * POINTS_PER_MM),
      height: Math.round(height * POINTS_PER_MM),
    });
  } catch (error) {
    // iOS rejects when the user closes the print dialog.
    if (!isPlainObject(error) || error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
