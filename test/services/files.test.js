import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import {listContents, unzip, zip} from 'react-native-zip-archive';

import {createFiles} from '../../services/files';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/App Caches',
  exists: jest.fn(),
  mkdir: jest.fn(),
  readDir: jest.fn(),
  readFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-zip-archive', () => ({
  listContents: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

const CANCELLATION = {code: 'OPERATION_CANCELED'};
const files = createFiles();

beforeEach(() => {
  jest.clearAllMocks();
  pick.mockResolvedValue([
    {uri: 'content://documents/7', name: 'backup (1).zip'},
  ]);
  keepLocalCopy.mockResolvedValue([
    {status: 'success', localUri: 'file:///App%20Caches/7f/lamplit-import'},
  ]);
  saveDocuments.mockResolvedValue([
    {uri: 'content://documents/8', error: null},
  ]);
  RNFS.exists.mockResolvedValue(true);
  RNFS.readFile.mockResolvedValue('AAH/');
  RNFS.stat.mockResolvedValue({size: 3});
});

describe('pickFile', () => {
  it('returns the name, size and bytes of the chosen file', async () => {
    const file = await files.pickFile();

    expect(file).toMatchObject({fileName: 'backup (1).zip', size: 3});
    expect(Array.from(await file.readBytes())).toEqual([0, 1, 255]);
  });

  it('extracts only the requested entry, from the decoded path', async () => {
    RNFS.readDir
      .mockResolvedValueOnce([
        {path: '/App Caches/7f/entry/Backup', isDirectory: () => true},
      ])
      .mockResolvedValueOnce([
        {
          path: '/App Caches/7f/entry/Backup/data.json',
          isDirectory: () => false,
        },
      ]);

    await (await files.pickFile()).readZipEntry('Backup/data.json');

    expect(unzip).toHaveBeenCalledWith(
      '/App Caches/7f/lamplit-import',
      '/App Caches/7f/entry',
      {entries: ['Backup/data.json']},
    );
    expect(RNFS.readFile).toHaveBeenCalledWith(
      '/App Caches/7f/entry/Backup/data.json',
      'base64',
    );
  });

  it.each(['ERR_CORRUPT_ARCHIVE', 'ERR_UNZIP', 'ERR_FILE_NOT_FOUND'])(
    'lists no entries after %s',
    async code => {
      listContents.mockRejectedValueOnce({code});

      expect(await (await files.pickFile()).listZipEntries()).toBeNull();
    },
  );

  it('deletes the copy and its extracted entries on close', async () => {
    await (await files.pickFile()).close();

    expect(RNFS.unlink).toHaveBeenCalledWith('/App Caches/7f');
  });

  it('resolves to null when the user cancels', async () => {
    pick.mockRejectedValueOnce(CANCELLATION);

    expect(await files.pickFile()).toBeNull();
  });

  it('rejects when the provider denies access to the file', async () => {
    keepLocalCopy.mockResolvedValueOnce([
      {status: 'error', copyError: 'Permission Denial'},
    ]);

    await expect(files.pickFile()).rejects.toThrow('Permission Denial');
  });
});

describe('saveZipFile', () => {
  function saveZipFile(text = 'café') {
    const entries = [{path: 'journal/2027-01-08.md', text}];
    return files.saveZipFile({
      fileName: 'backup.zip',
      entries,
      onProgress: jest.fn(),
    });
  }

  it('offers the zip of the entries to the save dialog', async () => {
    expect(await saveZipFile()).toBe(true);
    expect(zip).toHaveBeenCalledWith(
      '/App Caches/export/entries',
      '/App Caches/export/backup.zip',
    );
    expect(saveDocuments).toHaveBeenCalledWith(
      expect.objectContaining({
        sourceUris: ['file:///App%20Caches/export/backup.zip'],
      }),
    );
  });

  it('writes UTF-8, even for text that ends in half an emoji', async () => {
    await saveZipFile('café\ud83d');

    expect(RNFS.writeFile).toHaveBeenCalledWith(
      '/App Caches/export/entries/journal/2027-01-08.md',
      Buffer.from('café\ufffd').toString('base64'),
      'base64',
    );
  });

  it('resolves to false when the user cancels', async () => {
    saveDocuments.mockRejectedValueOnce(CANCELLATION);

    expect(await saveZipFile()).toBe(false);
  });

  it('rejects when the destination reports an error', async () => {
    saveDocuments.mockResolvedValueOnce([{error: 'No space left on device'}]);

    await expect(saveZipFile()).rejects.toThrow('No space left on device');
  });

  it('leaves no copy of the journal in the cache after a failure', async () => {
    RNFS.exists.mockResolvedValueOnce(false);
    zip.mockRejectedValueOnce(new Error('unable to zip'));

    await expect(saveZipFile()).rejects.toThrow('unable to zip');
    expect(RNFS.unlink).toHaveBeenCalledWith('/App Caches/export');
  });
});

describe('removeTemporaryFiles', () => {
  it('deletes only the directories of an export and of a picked file', async () => {
    RNFS.readDir.mockResolvedValueOnce([
      {name: 'export', path: '/App Caches/export'},
      {name: '7f', path: '/App Caches/7f'},
      {name: 'fonts', path: '/App Caches/fonts'},
    ]);
    RNFS.exists.mockImplementation(
      async path => path === '/App Caches/7f/lamplit-import',
    );

    await files.removeTemporaryFiles();

    expect(RNFS.unlink.mock.calls).toEqual([
      ['/App Caches/export'],
      ['/App Caches/7f'],
    ]);
  });
});
