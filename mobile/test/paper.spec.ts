import { printAsync } from 'expo-print';
import { html } from '@/lib/html';
import { paper } from '@/lib/paper';
import { printDocument } from '@/lib/print';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const sheet = paper({
  title: '</title>',
  body: html`${['<b>', 0, null].map((part) => html`<i>${part}</i>`)}`,
});

test('what people typed stays text on paper', () => {
  expect(sheet.source).toContain('<title>&lt;/title&gt;</title>');
  expect(sheet.source).toContain('<i>&lt;b&gt;</i><i>0</i><i></i>');
});

test('closing the print dialog is no failure, but a failed print is', async () => {
  jest
    .mocked(printAsync)
    .mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' })
    .mockRejectedValueOnce(new Error('No printer'));
  await expect(printDocument(sheet)).resolves.toBeUndefined();
  await expect(printDocument(sheet)).rejects.toThrow('No printer');
});
