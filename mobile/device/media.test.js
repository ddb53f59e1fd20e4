// The adapters for files and media: file system, media picker and speech.
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { getAvailableVoicesAsync, speak } from 'expo-speech';
import { createVideoPlayer } from 'expo-video';
import { Platform } from 'react-native';
import { fileSystem } from './fileSystem.js';
import { mediaPicker } from './mediaPicker.js';
import { speech } from './speech.js';

jest.mock('expo-file-system', () => ({ File: jest.fn(), FileMode: {}, Paths: {} }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: {},
}));
jest.mock('expo-image-picker');
jest.mock('expo-speech');
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));

const JPEG_URI = 'file:///converted.jpg';

function mockFileHandle(readBytes) {
  const handle = { size: 10, readBytes, close: jest.fn() };
  File.mockImplementation(() => ({ open: () => handle }));
  return handle;
}

function mockManipulator() {
  const manipulator = {
    resize: jest.fn(),
    renderAsync: async () => ({ saveAsync: async () => ({ uri: JPEG_URI }), release: jest.fn() }),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValueOnce(manipulator);
  return manipulator;
}

test('a range that passes the end of a file is shortened', async () => {
  const handle = mockFileHandle((length) => ({ offset: handle.offset, length }));
  const range = await fileSystem.readRange('video.mp4', { offset: 8, length: 4 });
  expect(range).toEqual({ offset: 8, length: 2 });
});

test('a file is closed after a failed read', async () => {
  const handle = mockFileHandle(() => {
    throw new Error('I/O error');
  });
  await expect(fileSystem.readRange('video.mp4', { offset: 0, length: 4 })).rejects.toThrow();
  expect(handle.close).toHaveBeenCalled();
});

test('a cancelled picker resolves to no assets', async () => {
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await mediaPicker.pickMedia({ selectionLimit: 1 })).toEqual([]);
});

test('a picked video has its duration', async () => {
  launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ type: 'video', duration: 4200 }] });
  const assets = await mediaPicker.pickMedia({ allowsVideo: true, selectionLimit: 1 });
  expect(assets).toMatchObject([{ kind: 'video', durationMs: 4200 }]);
});

test.each([
  [{ width: 4000, height: 3000 }, [{ width: 2000 }]],
  [{ width: 3000, height: 4000 }, [{ height: 2000 }]],
  [{ width: 800, height: 600 }, []],
])('a photo of %j is resized with %j', async (size, expectedResizes) => {
  const manipulator = mockManipulator();
  await mediaPicker.convertToJpeg({ uri: 'file:///photo.heic', ...size }, 2000);
  expect(manipulator.resize.mock.calls.flat()).toEqual(expectedResizes);
});

test('a poster waits for a player that has no frame yet', async () => {
  const frame = { requestedTime: 0 };
  createVideoPlayer.mockReturnValueOnce({
    replaceAsync: jest.fn(),
    generateThumbnailsAsync: jest.fn().mockResolvedValueOnce([]).mockResolvedValue([frame]),
    release: jest.fn(),
  });
  mockManipulator();
  await mediaPicker.createVideoPoster('file:///video.mov');
  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(frame);
});

test('a voice is named on Android only', async () => {
  speak.mockImplementationOnce((_text, { onDone }) => onDone());
  await speech.speakText('สวัสดี', { voice: { identifier: 'thai', language: 'th-TH' }, rate: 1 });
  expect(speak.mock.lastCall[1]).toMatchObject({
    language: 'th-TH',
    voice: Platform.select({ android: 'thai', ios: undefined }),
  });
});

test('a voice that needs the network is skipped', async () => {
  getAvailableVoicesAsync.mockResolvedValueOnce([
    { identifier: 'th-th-x-thc-network', language: 'th-TH' },
    { identifier: 'th-th-x-thc-local', language: 'th-TH' },
  ]);
  expect((await speech.findVoice('th')).identifier).toBe('th-th-x-thc-local');
});
