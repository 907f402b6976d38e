import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContext } from '@react-navigation/native';
import { cleanup, render } from '@testing-library/react-native';
import camera from 'expo-camera/build/ExpoCameraManager';
import { ImageManipulator } from 'expo-image-manipulator';
import picker from 'expo-image-picker/src/ExponentImagePicker';
import { openSettings } from 'expo-linking';
import keychain from 'expo-secure-store/build/ExpoSecureStore';
import { Platform } from 'react-native';
import { QrScanner } from '@/components/device/QrScanner';
import { pickPhotos } from '@/lib/photos/pick-photos';
import { restoreSession, signOut } from '@/store/account';
import {
  act,
  fireEvent,
  meAs,
  openApp,
  press,
  screen,
  sentTo,
  settle,
  type,
  USER,
  YARD,
} from '../support';
import { nativeError, permission } from './native';

jest.unmock('expo-secure-store');
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getValueWithKeyAsync: jest.fn(),
  setValueWithKeyAsync: jest.fn(),
  deleteValueWithKeyAsync: jest.fn(),
}));
jest.mock('expo-image-picker/src/ExponentImagePicker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-camera/build/ExpoCameraManager', () => ({
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-camera/build/ExpoCamera', () => ({ __esModule: true, default: 'ExpoCamera' }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const resize = jest.fn();
const release = jest.fn();
const asset = (fileName, width = 10, height = 10) => ({
  uri: `file:///${fileName}`,
  type: 'image',
  fileName,
  width,
  height,
});
const chosen = (...assets) => ({ canceled: false, assets });
const NOTHING = { isDenied: false, uris: [], problems: [] };

beforeEach(() => {
  jest.clearAllMocks();
  let token = null;
  keychain.getValueWithKeyAsync.mockImplementation(async () => token);
  keychain.setValueWithKeyAsync.mockImplementation(async (value) => void (token = value));
  keychain.deleteValueWithKeyAsync.mockImplementation(async () => void (token = null));
  picker.requestCameraPermissionsAsync.mockResolvedValue(permission(true));
  ImageManipulator.manipulate.mockImplementation((uri) => {
    async function renderAsync() {
      if (uri.includes('broken')) throw new Error('Cannot decode');
      return { release, saveAsync: async ({ format }) => ({ uri: `${uri}.${format}` }) };
    }
    return { resize, release, renderAsync };
  });
});

describe('picking photos', () => {
  test('shrinks the long side to 1600, never enlarges, and frees the memory', async () => {
    picker.launchImageLibraryAsync.mockResolvedValue(
      chosen(asset('wide.heic', 4032, 3024), asset('tall', 3024, 4032), asset('small', 800, 600)),
    );
    const { uris, problems } = await pickPhotos('library', 6);
    expect(uris).toEqual(['file:///wide.heic.jpeg', 'file:///tall.jpeg', 'file:///small.jpeg']);
    expect(problems).toEqual([]);
    expect(resize.mock.calls).toEqual([[{ width: 1600 }], [{ height: 1600 }]]);
    expect(release).toHaveBeenCalledTimes(6);
  });

  test('names those it cannot take, and keeps the others', async () => {
    picker.launchImageLibraryAsync.mockResolvedValue(
      chosen(
        asset('broken', 0, 0),
        asset('vast', 20_000, 5001),
        asset('a'),
        asset('b'),
        asset('c'),
      ),
    );
    expect(await pickPhotos('library', 2)).toEqual({
      isDenied: false,
      uris: ['file:///a.jpeg', 'file:///b.jpeg'],
      problems: [
        expect.stringMatching(/^broken could not be read/),
        'vast is larger than 100 megapixels.',
        '1 photo left out: there was room for 2 more.',
      ],
    });
  });

  test('the library asks for no permission, and has iOS convert HEIC', async () => {
    await pickPhotos('library', 4);
    expect(picker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
    expect(picker.launchImageLibraryAsync.mock.calls).toMatchObject([
      [{ selectionLimit: 4, preferredAssetRepresentationMode: 'compatible' }],
    ]);
  });

  test.each([
    [
      'camera',
      'launchCameraAsync',
      'ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT',
      /camera gave no photo/,
    ],
    ['library', 'launchImageLibraryAsync', 'ERR_FAILED_TO_PICK_MEDIA', /could not be opened/],
  ] as const)(
    'a closed %s adds nothing, and a failed one is explained',
    async (source, launch, android, words) => {
      picker[launch].mockResolvedValueOnce({ canceled: true, assets: null });
      expect(await pickPhotos(source, 6)).toEqual(NOTHING);
      picker[launch].mockRejectedValueOnce(
        nativeError({ ios: 'ERR_FAILED_TO_READ_IMAGE', android }),
      );
      expect(await pickPhotos(source, 6)).toEqual({
        ...NOTHING,
        problems: [expect.stringMatching(words)],
      });
    },
  );

  test('a denied camera leads to Settings, and the machine still saves', async () => {
    picker.requestCameraPermissionsAsync.mockResolvedValue(permission(false));
    await openApp('/machines/new');
    await type('Name', 'Tower light');
    await press(/^Category/);
    await press('Generator');
    await press('Take photo');
    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
    expect(picker.launchCameraAsync).not.toHaveBeenCalled();
    await press('Open Settings');
    expect(openSettings).toHaveBeenCalledTimes(1);

    await press('Save');
    await settle(600);
    expect(sentTo(`POST ${YARD}/machines`)).toMatchObject([
      { body: { name: 'Tower light', category: 'generator' } },
    ]);
  });

  if (Platform.OS === 'android') {
    test('refusing storage, which the camera needs before Android 10, counts as denied', async () => {
      picker.launchCameraAsync.mockRejectedValueOnce(
        nativeError({ android: 'ERR_USER_REJECTED_PERMISSIONS' }),
      );
      expect(await pickPhotos('camera', 6)).toEqual({ ...NOTHING, isDenied: true });
    });

    test('ended behind the camera, the app starts on the same form with the photo, once', async () => {
      picker.launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));
      picker.getPendingResultAsync.mockResolvedValueOnce(chosen(asset('taken')));
      await openApp('/machines/new');
      await press('Take photo');
      cleanup();
      await openApp('/');
      expect(screen).toHavePathname('/machines/new');
      expect(screen.getByLabelText('Photo 1, the cover')).toBeOnTheScreen();
      cleanup();
      await openApp('/');
      expect(screen).toHavePathname('/');
    });
  }
});

describe('scanning', () => {
  const onScan = jest.fn();
  const fromCamera = (event, nativeEvent) =>
    fireEvent(screen.UNSAFE_getByType('ExpoCamera'), event, { nativeEvent });

  async function openScanner(isGranted) {
    jest.useFakeTimers();
    camera.requestCameraPermissionsAsync.mockResolvedValue(permission(isGranted));
    render(
      <NavigationContext value={{ isFocused: () => true, addListener: () => () => {} }}>
        <QrScanner onScan={onScan} />
      </NavigationContext>,
    );
    await settle();
  }

  test('a code counts once while it stays in view', async () => {
    await openScanner(true);
    for (const [x, data] of ['one', 'one', 'two'].entries()) {
      fromCamera('barcodeScanned', { type: 'qr', data, cornerPoints: [{ x, y: 0 }] });
    }
    expect(onScan.mock.calls).toEqual([['one'], ['two']]);
  });

  test('a refusal and a camera that will not start are explained, and can be tried again', async () => {
    await openScanner(false);
    await press('Open Settings');
    camera.requestCameraPermissionsAsync.mockResolvedValue(permission(true));
    await press('Try again');
    fromCamera('mountError', { message: 'Camera could not be started' });
    expect(screen.getByText(/^The camera could not be started/)).toBeOnTheScreen();
  });
});

describe('secure storage', () => {
  const broken = (android) => nativeError({ ios: 'ERR_KEY_CHAIN', android });

  test('the token is kept there alone, and out of backups', async () => {
    await openApp('/notifications');
    expect(keychain.setValueWithKeyAsync.mock.calls).toEqual([
      ['token', 'rigyard.token', { keychainAccessible: 1 }],
    ]);
    const plain = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(String(plain)).not.toContain('token');
  });

  test('a token that cannot be read leads to Sign in', async () => {
    keychain.getValueWithKeyAsync.mockRejectedValue(broken('ERR_DECRYPT'));
    await openApp('/notifications');
    expect(screen).toHavePathname('/sign-in');
  });

  test('a token that cannot be written is explained', async () => {
    keychain.setValueWithKeyAsync.mockRejectedValue(broken('ERR_ENCRYPT'));
    const api = { 'POST /auth/sign-in': { token: 'token', user: USER }, 'GET /me': meAs('renter') };
    await openApp('/', { as: 'nobody', api });
    await type('Email', USER.email);
    await type('Password', 'a long password');
    await press('Sign in');
    expect(screen.getByText(/could not keep your sign-in/)).toBeOnTheScreen();
  });

  test('a token that cannot be deleted does not undo signing out', async () => {
    keychain.deleteValueWithKeyAsync.mockRejectedValue(broken('ERR_DELETE'));
    await openApp('/notifications');
    await act(() => signOut());
    await act(() => restoreSession());
    await settle();
    expect(screen).toHavePathname('/sign-in');
  });
});
