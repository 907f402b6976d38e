import { html, paper } from '@rigyard/core';
import { getDocumentAsync } from 'expo-document-picker';
import { disk } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import printer from 'expo-print/build/ExponentPrint';
import sharing from 'expo-sharing/build/SharingNativeModule';
import { Linking, Platform, Share } from 'react-native';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import Networking from 'react-native/Libraries/Network/RCTNetworking';
import NativeRequest from 'react-native/Libraries/Network/XMLHttpRequest';
import { openInMaps } from '@/lib/device/open-maps';
import { pickSpreadsheet } from '@/lib/files/pick-spreadsheet';
import { printDocument, savePdf } from '@/lib/files/print';
import { shareLink } from '@/lib/device/share';
import { nativeError } from './native';

jest.mock('expo-print/build/ExponentPrint', () => ({
  print: jest.fn(),
  printToFileAsync: jest.fn(),
}));
jest.mock('expo-sharing/build/SharingNativeModule', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-localization', () => {
  const locales = [{ regionCode: 'US' }];
  return { getLocales: () => locales };
});
// Like the real one, it refuses to create or move over a file that exists.
jest.mock('expo-file-system', () => {
  const disk = new Map();
  const put = (uri, content) => {
    if (disk.has(uri)) throw new Error('The file exists');
    disk.set(uri, content);
  };
  function File(...parts) {
    const uri = parts.join('/');
    return {
      uri,
      exists: disk.has(uri),
      create: () => put(uri, ''),
      write: (content) => disk.set(uri, content),
      move: (to) => Promise.resolve().then(() => put(to.uri, disk.get(uri))),
      delete: () => disk.delete(uri),
    };
  }
  return { disk, File, Paths: { cache: 'file:///cache' } };
});
jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: {
    addListener: () => ({ remove() {} }),
    sendRequest: jest.fn((...args) => args[8](1)),
    abortRequest: jest.fn(),
  },
}));

const { print, printToFileAsync } = printer;
const { shareAsync } = sharing;
const isIos = Platform.OS === 'ios';
const sheet = paper({
  title: '</title>',
  body: html`${['<b>', 0, null].map((part) => html`<i>${part}</i>`)}`,
});

beforeEach(() => jest.clearAllMocks());

describe('paper', () => {
  beforeAll(() => {
    printToFileAsync.mockImplementation(async ({ width }) => {
      disk.set('file:///cache/Print/1.pdf', `${width} wide`);
      return { uri: 'file:///cache/Print/1.pdf' };
    });
  });

  test('what people typed stays text', () => {
    expect(sheet.source).toContain('<title>&lt;/title&gt;</title>');
    expect(sheet.source).toContain('<i>&lt;b&gt;</i><i>0</i><i></i>');
  });

  test('closing the print dialog is no failure, but a failed print is', async () => {
    // Android answers as soon as its dialog is open.
    if (isIos) print.mockRejectedValueOnce(nativeError({ ios: 'ERR_PRINT_INCOMPLETE' }));
    await expect(printDocument(sheet)).resolves.toBeUndefined();
    const failed = nativeError({ ios: 'ERR_PRINTING_JOB_FAILED', android: 'ERR_UNEXPECTED_PRINT' });
    print.mockRejectedValueOnce(failed);
    await expect(printDocument(sheet)).rejects.toBe(failed);
  });

  test.each([
    ['US', '612 wide'],
    ['SE', '595 wide'],
  ])('in %s, a PDF is shared on the local paper, under a safe name', async (region, page) => {
    getLocales()[0].regionCode = region;
    await savePdf(sheet, 'Grävare 1/2?');
    const uri = 'file:///cache/Grävare-1-2-.pdf';
    expect(shareAsync).toHaveBeenCalledWith(uri, { mimeType: 'application/pdf' });
    expect(disk.get(uri)).toBe(page);
  });

  test('the file is in place before the share sheet opens, and closing that is no failure', async () => {
    let shared;
    shareAsync.mockImplementationOnce(async (uri) => void (shared = disk.get(uri)));
    await savePdf(sheet, 'INV-00001.pdf');
    expect(shared).toMatch(/wide/);
  });

  test.each([
    ['made', printToFileAsync, { ios: 'ERR_PDF_NOT_RENDERED', android: 'ERR_PDF_WRITE' }],
    ['shared', shareAsync, { ios: 'ERR_FILE_PERMISSION', android: 'ERR_SHARING_IN_PROGRESS' }],
  ])(
    'a PDF that cannot be %s is a failure, and can be tried again',
    async (_step, native, codes) => {
      const failed = nativeError(codes);
      native.mockRejectedValueOnce(failed);
      await expect(savePdf(sheet, 'INV-00001')).rejects.toBe(failed);
      await expect(savePdf(sheet, 'INV-00001')).resolves.toBeUndefined();
    },
  );
});

describe('other apps', () => {
  test.each([
    [
      { latitude: 59.9, longitude: -10.7 },
      'Gate 2 & 3',
      'maps://?q=Gate%202%20%26%203&ll=59.9,-10.7',
      'geo:59.9,-10.7?q=59.9,-10.7',
    ],
    [{ latitude: 1, longitude: 2 }, '', 'maps://?q=1,2&ll=1,2', 'geo:1,2?q=1,2'],
    [null, 'Växjö', 'maps://?q=V%C3%A4xj%C3%B6', 'geo:0,0?q=V%C3%A4xj%C3%B6'],
  ])('Maps is given %j, called "%s"', async (pin, words, ios, android) => {
    await openInMaps(pin, words);
    expect(Linking.openURL).toHaveBeenCalledWith(isIos ? ios : android);
  });

  test('a link is shared in the field that the system reads', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await shareLink('https://yard.example.com/invoices/1', 'INV-00001');
    expect(share.mock.calls[0][0][isIos ? 'url' : 'message']).toMatch(/invoices\/1$/);
  });

  test('closing the document picker gives no file', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await pickSpreadsheet()).toBeUndefined();
  });
});

describe("files, through React Native's own XMLHttpRequest", () => {
  let send, write, saveServerFile, request;

  beforeAll(() => {
    global.FormData = NativeFormData;
    global.XMLHttpRequest = function () {
      return (request = new NativeRequest());
    };
    // axios looks for both as it loads.
    let axios;
    jest.isolateModules(() => (axios = require('axios')));
    jest.doMock('axios', () => axios);
    ({ send, write } = require('@/api/client'));
    ({ saveServerFile } = require('@/lib/files/save-file'));
    jest.useFakeTimers();
  });

  const wait = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

  async function answer(status, ...parts) {
    await wait(0);
    request.__didReceiveResponse(1, status, {});
    for (const [index, part] of parts.entries()) {
      await wait(10);
      request.__didReceiveIncrementalData(1, part, index + 1, -1);
    }
    request.__didCompleteResponse(1, '', false);
  }

  async function startImport() {
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///cache/a', name: 'fleet.csv' }] });
    const onProgress = jest.fn();
    const upload = await write.upload('/import', await pickSpreadsheet(), { onProgress });
    const outcome = send(upload).catch((failure) => failure);
    await wait(0);
    return { outcome, onProgress };
  }

  test('a picked file goes as a typed part, and a slow upload is waited for', async () => {
    const { outcome, onProgress } = await startImport();
    const [, , , headers, body] = Networking.sendRequest.mock.calls[0];
    // The system then names the type, with its boundary.
    expect(headers).not.toHaveProperty('content-type');
    expect(body.getParts()).toMatchObject([
      {
        uri: 'file:///cache/a',
        headers: {
          'content-disposition': 'form-data; name="file"; filename="fleet.csv"',
          'content-type': 'application/octet-stream',
        },
      },
    ]);
    for (const sent of [1, 2, 3, 4]) {
      await wait(14);
      request.__didUploadProgress(1, sent, 4);
    }
    await answer(201, '{"machines":2}');
    expect(await outcome).toEqual({ machines: 2 });
    expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
  });

  test('an upload that the system has taken whole gets a minute to arrive', async () => {
    const { outcome } = await startImport();
    request.__didUploadProgress(1, 4, 4);
    await wait(45);
    await answer(201, '{"machines":2}');
    expect(await outcome).toEqual({ machines: 2 });
  });

  test('an upload that stands still for 15 seconds is given up', async () => {
    const { outcome } = await startImport();
    await wait(15);
    expect(await outcome).toMatchObject({ code: 'offline' });
    expect(Networking.abortRequest).toHaveBeenCalled();
  });

  test('a slow export is shared whole, as UTF-8 with one byte order mark', async () => {
    const saved = saveServerFile('/machines.csv', 'machines.csv');
    await answer(200, '\uFEFFName\r\n', 'Grävare', '\r\n');
    await saved;
    const uri = 'file:///cache/machines.csv';
    expect(shareAsync).toHaveBeenCalledWith(uri, { mimeType: 'text/csv' });
    expect([...disk.get(uri)]).toEqual([...Buffer.from('\uFEFFName\r\nGrävare\r\n')]);
  });

  test("a refused export gives the server's reason", async () => {
    const saved = saveServerFile('/ledger.csv', 'ledger.csv').catch((failure) => failure);
    await answer(400, '{"code":"invalid","message":"Choose a later day."}');
    expect((await saved).message).toBe('Choose a later day.');
    expect(shareAsync).not.toHaveBeenCalled();
  });
});
