import { copyFile, exists, mkdir, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { files } from '../../src/platform/files.js';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/app/caches',
  DocumentDirectoryPath: '/app/documents',
  copyFile: jest.fn(),
  exists: jest.fn(async () => false),
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

describe('storeFile', () => {
  test.each([
    ['file:///app/caches/my%20swing.mp4', '/app/caches/my swing.mp4'],
    ['/app/caches/swing.mp4', '/app/caches/swing.mp4'],
    ['content://media/video%3A7', 'content://media/video%3A7'],
  ])('copies %s from %s', async (sourceUri, expectedSource) => {
    await files.storeFile(sourceUri, 'swings/a.mp4');

    expect(copyFile).toHaveBeenCalledWith(expectedSource, '/app/documents/swings/a.mp4');
  });

  test('creates the directory outside iCloud backups', async () => {
    await files.storeFile('file:///a.mp4', 'swings/a.mp4');

    expect(mkdir).toHaveBeenCalledWith('/app/documents/swings', {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  test('replaces an existing file', async () => {
    exists.mockResolvedValueOnce(true);

    await files.storeFile('file:///a.mp4', 'swings/a.mp4');

    expect(unlink).toHaveBeenCalledWith('/app/documents/swings/a.mp4');
  });
});

test('deletePath skips a missing path, for which the library throws', async () => {
  await files.deletePath('swings');

  expect(unlink).not.toHaveBeenCalled();
});

test('createFormPart describes the stored file by its file URI', async () => {
  expect(await files.createFormPart('swings/a.mp4', 'video/mp4')).toEqual({
    uri: 'file:///app/documents/swings/a.mp4',
    name: 'a.mp4',
    type: 'video/mp4',
  });
});

test('writeTemporaryFile writes to the cache and resolves to an encoded URI', async () => {
  const uri = await files.writeTemporaryFile('my rounds.csv', 'text');

  expect(writeFile).toHaveBeenCalledWith('/app/caches/media/my rounds.csv', 'text', 'utf8');
  expect(uri).toBe('file:///app/caches/media/my%20rounds.csv');
});

test('deleteTemporaryFiles deletes only its own directory of the cache', async () => {
  exists.mockResolvedValueOnce(true);

  await files.deleteTemporaryFiles();

  expect(unlink.mock.calls).toEqual([['/app/caches/media']]);
});
