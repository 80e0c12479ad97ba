import { printAsync } from 'expo-print';

import { printHtml } from './printing';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

it('prints Letter at 612 × 792 points', async () => {
  await printHtml('<p>', 'letter');

  expect(printAsync).toHaveBeenCalledWith({ html: '<p>', width: 612, height: 792 });
});

it('treats a closed print dialog as no failure', async () => {
  printAsync.mockRejectedValueOnce(
    Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' }),
  );

  await expect(printHtml('<p>', 'a4')).resolves.toBeUndefined();
});

it('fails when the print job does', async () => {
  printAsync.mockRejectedValueOnce(new Error('printer is offline'));

  await expect(printHtml('<p>', 'a4')).rejects.toThrow('printer is offline');
});
