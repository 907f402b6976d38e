import { MACHINE_DEFAULTS } from '@rigyard/core';
import { ImageManipulator } from 'expo-image-manipulator';
import * as picker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { pickPhotos } from '@/lib/pick-photos';
import {
  BUSINESS,
  NOW,
  openApp,
  pageOf,
  press,
  refuse,
  screen,
  sentTo,
  settle,
  type,
  YARD,
} from './support';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}));

const DIGGER = {
  ...MACHINE_DEFAULTS,
  id: '00000000-0000-4000-8000-000000000003',
  businessId: BUSINESS.id,
  name: 'Mini digger',
  category: 'excavator',
  hourMeter: 1200,
  meterReadOn: '2026-03-09',
  photos: [],
  currency: 'USD',
  status: 'available',
  statusReason: null,
  schedule: [
    { type: 'service', date: '2025-09-02', nextDueDate: '2027-03-02', nextDueHours: null },
  ],
  ratingAvg: 0,
  ratingCount: 0,
  updatedAt: NOW,
};
const PATH = `/machines/${DIGGER.id}`;
const FLEET = { [`GET ${YARD}/machines`]: pageOf(DIGGER), [`GET ${PATH}`]: DIGGER };

const resize = jest.fn();
const release = jest.fn();
const granted = (isGranted) => ({ granted: isGranted }) as never;
const asset = (fileName, width, height) => ({
  uri: `file:///${fileName}`,
  fileName,
  width,
  height,
});
const chooseFromLibrary = (...assets) =>
  jest.mocked(picker.launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(picker.requestCameraPermissionsAsync).mockResolvedValue(granted(true));
  jest.mocked(picker.requestMediaLibraryPermissionsAsync).mockResolvedValue(granted(true));
  jest.mocked(ImageManipulator.manipulate).mockImplementation((uri) => {
    async function renderAsync() {
      if (String(uri).includes('broken')) throw new Error('Cannot decode');
      return { release, saveAsync: async ({ format }) => ({ uri: `${uri}.${format}` }) };
    }
    return { resize, release, renderAsync } as never;
  });
});

describe('picking photos', () => {
  test('shrinks the long side to 1600, never enlarges, and frees the memory', async () => {
    chooseFromLibrary(
      asset('wide.heic', 4032, 3024),
      asset('tall', 3024, 4032),
      asset('small', 800, 600),
    );
    const { uris, problems } = await pickPhotos('library', 6);
    expect(uris).toEqual(['file:///wide.heic.jpeg', 'file:///tall.jpeg', 'file:///small.jpeg']);
    expect(problems).toEqual([]);
    expect(resize.mock.calls).toEqual([[{ width: 1600 }], [{ height: 1600 }]]);
    expect(release).toHaveBeenCalledTimes(6);
  });

  test('names those it cannot take, and keeps the others', async () => {
    const good = ['a', 'b', 'c'].map((name) => asset(name, 10, 10));
    chooseFromLibrary(asset('broken', 0, 0), asset('vast', 20_000, 5001), ...good);
    expect(await pickPhotos('library', 2)).toEqual({
      isDenied: false,
      uris: ['file:///a.jpeg', 'file:///b.jpeg'],
      problems: [
        expect.stringMatching(/^broken could not be read/),
        'vast is larger than 100 megapixels.',
        '1 photo left out: a machine can have at most 6.',
      ],
    });
  });

  test('a closed camera adds nothing, and a missing one is explained', async () => {
    const camera = jest.mocked(picker.launchCameraAsync);
    camera.mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await pickPhotos('camera', 6)).toEqual({ isDenied: false, uris: [], problems: [] });
    camera.mockRejectedValueOnce(new Error('No camera'));
    expect((await pickPhotos('camera', 6)).problems).toEqual([
      expect.stringMatching(/camera gave no photo/),
    ]);
  });
});

test.each([
  ['Take photo', 'requestCameraPermissionsAsync', 'Camera access is off'],
  ['Add photos', 'requestMediaLibraryPermissionsAsync', 'Photo access is off'],
] as const)(
  '%s with access denied leads to Settings, and the machine still saves',
  async (button, ask, title) => {
    jest.mocked(picker[ask]).mockResolvedValue(granted(false));
    await openApp('/machines/new', {
      api: { [`POST ${YARD}/machines`]: ({ body }) => ({ ...DIGGER, ...body }) },
    });
    await type('Name', 'Tower light');
    await press(/^Category/);
    await press('Generator');
    await press(button);
    expect(screen.getByText(title)).toBeOnTheScreen();
    await press('Open Settings');
    expect(openSettings).toHaveBeenCalledTimes(1);

    await press('Save');
    await settle(600);
    expect(sentTo(`POST ${YARD}/machines`)).toMatchObject([
      { body: { name: 'Tower light', category: 'generator' } },
    ]);
  },
);

test('a doubtful reading is sent only once it is confirmed as it stands', async () => {
  await openApp(`${PATH}/edit`, { api: { ...FLEET, [`PATCH ${PATH}`]: DIGGER } });
  await type('Hour meter', '121');
  await press('Save');
  expect(screen.getByText(/^121 h is lower than the 1,200 h/)).toBeOnTheScreen();
  await type('Hour meter', '122');
  expect(screen.queryByText('Confirm reading')).toBeNull();
  expect(sentTo(`PATCH ${PATH}`)).toEqual([]);

  await press('Save');
  await press('Confirm reading');
  await settle(600);
  expect(sentTo(`PATCH ${PATH}`)).toMatchObject([{ body: { hourMeter: 122, confirmMeter: true } }]);
});

test('archiving cancels approved rentals only after saying so', async () => {
  const warning = 'Archiving this machine cancels 2 approved rentals.';
  const archive = ({ body }) =>
    body.cancelApproved
      ? DIGGER
      : refuse('wrong_state', warning, { details: { approvedRentals: 2 } });
  await openApp(PATH, { api: { ...FLEET, [`POST ${PATH}/archive`]: archive } });
  await press('Archive');
  await press('Archive machine');
  expect(screen.getByText(warning)).toBeOnTheScreen();
  await press('Cancel approved rentals and archive');
  expect(sentTo(`POST ${PATH}/archive`).map(({ body }) => body)).toEqual([
    {},
    { cancelApproved: true },
  ]);
});

test('a machine that cannot be deleted is offered Archive', async () => {
  const reason = 'An invoice refers to this machine.';
  await openApp(PATH, { api: { ...FLEET, [`DELETE ${PATH}`]: refuse('in_use', reason) } });
  await press('Delete');
  await press('Delete machine');
  await settle(600);
  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Archive machine' })).toBeOnTheScreen();
});

test('an operator sees what a machine needs, and no earnings or actions', async () => {
  await openApp(PATH, { as: 'operator', api: FLEET });
  expect(await screen.findByText('Service overdue by 8 days')).toBeOnTheScreen();
  for (const words of [
    'Edit',
    'Archive',
    'Delete',
    'Create Work Order',
    'Add photos',
    'Record',
    'Last 12 months',
  ]) {
    expect(screen.queryByText(words)).toBeNull();
  }
});
