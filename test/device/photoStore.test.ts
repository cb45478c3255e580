import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { expoPhotoStore } from '../../src/device/expo/photoStore';
import { FakePhotoStore } from '../fakes/FakePhotoStore';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PATH = 'current/photo.jpg';
const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

function writeCacheFile(name, bytes) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(bytes);
  return file.uri;
}

/** Simulates a capture of the given size whose encoder outputs `encodedBytes`. */
function simulateCapture(width, height, encodedBytes = JPEG_BYTES) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: async () => ({ uri: writeCacheFile('encoded.jpg', encodedBytes) }),
  };
  const manipulator = {
    renderAsync: async () => image,
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(manipulator);
  return { manipulator, captureUri: writeCacheFile('capture.jpg', JPEG_BYTES) };
}

afterEach(() => {
  jest.restoreAllMocks();
  const photoRoot = new Directory(Paths.document, 'photos');
  if (photoRoot.exists) photoRoot.delete();
});

describe.each([
  ['expoPhotoStore', () => expoPhotoStore],
  ['FakePhotoStore', () => new FakePhotoStore()],
])('%s', (_name, createStore) => {
  test('reads back the bytes that it wrote', async () => {
    const store = createStore();

    await store.writePhoto(PATH, JPEG_BYTES);

    expect([...(await store.readPhoto(PATH))]).toEqual([...JPEG_BYTES]);
    expect(await store.getPhotoSize(PATH)).toBe(4);
  });

  test('reports a deleted photo as missing', async () => {
    const store = createStore();
    await store.writePhoto(PATH, JPEG_BYTES);

    await store.deletePhoto(PATH);

    expect(await store.getPhotoUri(PATH)).toBeNull();
  });

  test('deletes one directory and lists the other', async () => {
    const store = createStore();
    await store.writePhoto(PATH, JPEG_BYTES);
    await store.writePhoto('old/photo.jpg', JPEG_BYTES);

    await store.deleteDirectory('old');

    expect(await store.listDirectories()).toEqual(['current']);
  });
});

test.each([
  [4000, 3000, [[{ width: 1600 }]]],
  [3000, 4000, [[{ height: 1600 }]]],
  [1200, 1600, []],
  [640, 480, []],
])('savePhoto of %d × %d calls resize with %j', async (width, height, expectedCalls) => {
  const { manipulator, captureUri } = simulateCapture(width, height);

  await expoPhotoStore.savePhoto(captureUri, PATH);

  expect(manipulator.resize.mock.calls).toEqual(expectedCalls);
});

test('savePhoto leaves no temporary file', async () => {
  await expoPhotoStore.savePhoto(simulateCapture(640, 480).captureUri, PATH);

  expect(Paths.cache.list()).toEqual([]);
});

test('savePhoto rejects a truncated encode and stores nothing', async () => {
  const { captureUri } = simulateCapture(640, 480, JPEG_BYTES.slice(0, 3));

  await expect(expoPhotoStore.savePhoto(captureUri, PATH)).rejects.toMatchObject({
    code: 'photoFailed',
  });

  expect(await expoPhotoStore.getPhotoUri(PATH)).toBeNull();
});

test('savePhoto on full storage throws storageFull', async () => {
  const { captureUri } = simulateCapture(640, 480);
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(1024);

  await expect(expoPhotoStore.savePhoto(captureUri, PATH)).rejects.toMatchObject({
    code: 'storageFull',
  });
});

test('a failed write leaves no partial file', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('simulated ENOSPC');
  });

  await expect(expoPhotoStore.writePhoto(PATH, JPEG_BYTES)).rejects.toThrow('ENOSPC');

  expect(await expoPhotoStore.getPhotoUri(PATH)).toBeNull();
});

test('a photo is found after the document directory moves', async () => {
  await expoPhotoStore.writePhoto(PATH, JPEG_BYTES);
  const movedDirectory = new Directory(Paths.document, 'new-container');
  const movedPhotos = new Directory(movedDirectory, 'photos', 'current');
  movedPhotos.create({ intermediates: true });
  await new File(await expoPhotoStore.getPhotoUri(PATH)).move(movedPhotos);
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDirectory);

  expect(await expoPhotoStore.getPhotoUri(PATH)).toMatch(
    /new-container\/photos\/current\/photo\.jpg$/,
  );
});
