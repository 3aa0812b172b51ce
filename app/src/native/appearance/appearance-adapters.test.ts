import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Appearance, Dimensions } from 'react-native';

import { createNativeAppearanceServices } from './create-native-appearance-services';

const mockStoredUris = new Set();
const mockImage = { width: 3000, height: 4000, saveAsync: jest.fn() };
const mockContext = { resize: jest.fn(() => mockContext), renderAsync: async () => mockImage };

jest.mock('expo-alternate-app-icons', () => ({ getAppIconName: jest.fn(), setAlternateAppIcon: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => {
  class File {
    constructor(uri) {
      this.uri = uri;
    }
    move = async () => mockStoredUris.add(this.uri.replace('cache', 'documents'));
    delete = () => mockStoredUris.delete(this.uri);
  }
  class Directory {
    exists = true;
    create = jest.fn();
    list = () => [...mockStoredUris].map((uri) => new File(uri));
  }
  return { File, Directory, Paths: {} };
});

let services;

beforeEach(() => {
  services = createNativeAppearanceServices();
  mockStoredUris.clear();
  mockStoredUris.add('documents/previous.jpg');
  mockImage.saveAsync.mockResolvedValue({ uri: 'cache/new.jpg' });
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'cache/picked.heic' }] });
  getAppIconName.mockReturnValue('Night');
});

describe('backgroundPhoto', () => {
  it('downscales the photo to the pixels of the screen', async () => {
    jest.spyOn(Dimensions, 'get').mockReturnValueOnce({ width: 390, height: 844, scale: 3 });

    await services.backgroundPhoto.pickPhoto();

    expect(mockContext.resize).toHaveBeenLastCalledWith({ width: 1899, height: 2532 });
  });

  it('replaces the previous file', async () => {
    await services.backgroundPhoto.pickPhoto();

    expect([...mockStoredUris]).toEqual(['documents/new.jpg']);
  });

  it('keeps the previous file when the new one cannot be written', async () => {
    mockImage.saveAsync.mockRejectedValue(new Error('ENOSPC'));

    await expect(services.backgroundPhoto.pickPhoto()).rejects.toThrow('ENOSPC');

    expect(services.backgroundPhoto.findPhotoUri()).toBe('documents/previous.jpg');
  });

  it('resolves to false when the picker is cancelled', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await services.backgroundPhoto.pickPhoto()).toBe(false);
  });
});

describe('appIcon', () => {
  it('maps the native name to an ID', () => {
    expect(services.appIcon.getIconId()).toBe('night');
  });

  it('passes null for the default icon', async () => {
    await services.appIcon.setIcon('emerald');

    expect(setAlternateAppIcon).toHaveBeenLastCalledWith(null);
  });

  it('rejects a second change while the activity still has its first alias', async () => {
    await services.appIcon.setIcon('dusk');

    await expect(services.appIcon.setIcon('ivory')).rejects.toThrow('before the activity restarts');
  });

  it('allows a second change once the first is reported', async () => {
    await services.appIcon.setIcon('dusk');
    getAppIconName.mockReturnValue('Dusk');

    await services.appIcon.setIcon('ivory');

    expect(setAlternateAppIcon).toHaveBeenLastCalledWith('Ivory');
  });
});

it('removes the native override for the system theme', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  services.nativeTheme.setTheme('system');

  expect(setColorScheme).toHaveBeenCalledWith('auto');
});
