import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { expoBackupStore } from '../../src/device/expo/backupStore';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

function setAvailableSpace(byteCount) {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(byteCount);
}

const getExportFile = (fileName) => new File(Paths.cache, 'backups', fileName);

describe('exports', () => {
  test('appended bytes can be read in ranges', async () => {
    const file = await expoBackupStore.createExport('a.zip', 4);

    await file.appendBytes(Uint8Array.of(1, 2));
    await file.appendBytes(Uint8Array.of(3, 4));

    expect(await file.getSize()).toBe(4);
    expect([...(await file.readBytes(1, 10))]).toEqual([2, 3, 4]);
  });

  test('a size that does not fit throws storageFull and creates no file', async () => {
    setAvailableSpace(1e9);

    await expect(expoBackupStore.createExport('large.zip', 2e9)).rejects.toMatchObject({
      code: 'storageFull',
    });

    expect(getExportFile('large.zip').exists).toBe(false);
  });

  test('an append that fails on a full disk throws storageFull', async () => {
    const file = await expoBackupStore.createExport('a.zip', 1);
    setAvailableSpace(0);
    jest.spyOn(File.prototype, 'open').mockImplementation(() => {
      throw new Error('ENOSPC');
    });

    await expect(file.appendBytes(Uint8Array.of(1))).rejects.toMatchObject({ code: 'storageFull' });
  });

  test('shareExport passes the file to the share sheet as a ZIP', async () => {
    await expoBackupStore.shareExport('a.zip');

    expect(shareAsync).toHaveBeenCalledWith(getExportFile('a.zip').uri, {
      mimeType: 'application/zip',
    });
  });

  test('deleteExportsBefore deletes only the older files', async () => {
    await expoBackupStore.createExport('old.zip', 0);
    await expoBackupStore.createExport('new.zip', 0);

    await expoBackupStore.deleteExportsBefore(new Date(getExportFile('new.zip').lastModified));

    expect(getExportFile('old.zip').exists).toBe(false);
    expect(getExportFile('new.zip').exists).toBe(true);
  });
});

describe('pickDirectory', () => {
  function rejectPicker(code) {
    jest
      .spyOn(Directory, 'pickDirectoryAsync')
      .mockRejectedValue(Object.assign(new Error(code), { code }));
  }

  test.each(['file:///usb/backups', 'content://storage/tree/backups'])(
    'writes a file in %s',
    async (uri) => {
      const directory = new Directory(uri);
      directory.create({ intermediates: true });
      jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);

      const file = await (await expoBackupStore.pickDirectory()).createFile('a.zip');
      await file.appendBytes(Uint8Array.of(1));
      await file.appendBytes(Uint8Array.of(2));

      expect([...(await new File(directory, 'a.zip').bytes())]).toEqual([1, 2]);
    },
  );

  test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'returns null for %s',
    async (code) => {
      rejectPicker(code);

      expect(await expoBackupStore.pickDirectory()).toBeNull();
    },
  );

  test('throws any other error', async () => {
    rejectPicker('ERR_PICKING_IN_PROGRESS');

    await expect(expoBackupStore.pickDirectory()).rejects.toThrow('ERR_PICKING_IN_PROGRESS');
  });
});

describe('pickArchives', () => {
  const pickedFile = new File('file:///inbox/picked.bin');

  async function pickArchive(platform, size = 3) {
    jest.replaceProperty(Platform, 'OS', platform);
    pickedFile.create({ intermediates: true, overwrite: true });
    pickedFile.write(Uint8Array.of(1, 2, 3));
    getDocumentAsync.mockResolvedValue({
      assets: [{ uri: pickedFile.uri, name: 'picked.bin', size }],
    });
    const [archive] = await expoBackupStore.pickArchives();
    return archive;
  }

  test('returns no archives when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await expoBackupStore.pickArchives()).toEqual([]);
  });

  test("on Android, importFile copies the user's file and leaves it in place", async () => {
    const file = await (await pickArchive('android')).importFile();

    expect([...(await file.readBytes(0, 3))]).toEqual([1, 2, 3]);
    expect(pickedFile.exists).toBe(true);
  });

  test("on iOS, importFile moves the picker's temporary copy", async () => {
    const file = await (await pickArchive('ios')).importFile();

    expect([...(await file.readBytes(0, 3))]).toEqual([1, 2, 3]);
    expect(pickedFile.exists).toBe(false);
  });

  test('importFile throws when the copy is shorter than the picked file', async () => {
    const archive = await pickArchive('android', 10);

    await expect(archive.importFile()).rejects.toThrow('copied 3 of 10 bytes');
  });

  test('importFile throws storageFull when the copy does not fit', async () => {
    const archive = await pickArchive('android');
    setAvailableSpace(0);

    await expect(archive.importFile()).rejects.toMatchObject({ code: 'storageFull' });
  });

  test('deleteImports deletes the copies', async () => {
    const file = await (await pickArchive('android')).importFile();

    await expoBackupStore.deleteImports();

    expect(await file.getSize()).toBe(0);
  });
});
