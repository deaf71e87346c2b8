import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { keptFiles } from './kept-files';

// expo-file-system brings its own stand-in for the phone's disk.
jest.mock('expo-crypto', () => ({ randomUUID: () => 'download' }));
jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() } }));

const URL = 'https://duckrow.example/media/clip.m4a';
const HEADERS = { Authorization: 'Bearer secret' };

function temporaryFile(content = 'pixels') {
  const file = new File(Paths.cache, 'picked.jpg');
  file.write(content);
  return file;
}

function serverSends(content, { thenBreaksOff = false } = {}) {
  return jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    destination.write(content);
    if (thenBreaksOff) throw new Error('Connection lost');
  });
}

afterEach(async () => {
  jest.restoreAllMocks();
  await Promise.all((await keptFiles.list()).map(keptFiles.remove));
});

test('a phone that has kept nothing lists nothing', async () => {
  expect(await keptFiles.list()).toEqual([]);
});

test('a kept file moves from the cache to the documents', async () => {
  const temporary = temporaryFile();

  await keptFiles.keep(temporary.uri, 'photo.jpg');

  expect(temporary.exists).toBe(false);
  expect(await new File(Paths.document, 'media', 'photo.jpg').text()).toBe('pixels');
});

test('keeping a file gives its size', async () => {
  expect(await keptFiles.keep(temporaryFile('12345').uri, 'photo.jpg')).toBe(5);
});

test('a removed file leaves the list', async () => {
  await keptFiles.keep(temporaryFile().uri, 'first.jpg');
  await keptFiles.keep(temporaryFile().uri, 'second.jpg');

  await keptFiles.remove('first.jpg');

  expect(await keptFiles.list()).toEqual(['second.jpg']);
});

test('removing a file that is not there is no error', async () => {
  await expect(keptFiles.remove('missing.jpg')).resolves.toBeUndefined();
});

test('a download is kept under its name', async () => {
  serverSends('sound');

  await keptFiles.download(URL, HEADERS, 'clip.m4a');

  expect(await new File(keptFiles.uriOf('clip.m4a')).text()).toBe('sound');
});

test('a download carries its headers', async () => {
  const download = serverSends('sound');

  await keptFiles.download(URL, HEADERS, 'clip.m4a');

  expect(download).toHaveBeenCalledWith(URL, expect.any(File), { headers: HEADERS });
});

test('a download that breaks off leaves no file anywhere', async () => {
  serverSends('so', { thenBreaksOff: true });

  await expect(keptFiles.download(URL, HEADERS, 'clip.m4a')).rejects.toThrow('Connection lost');

  expect([...(await keptFiles.list()), ...Paths.cache.list()]).toEqual([]);
});

test('an upload names the file on disk, with a type', async () => {
  const append = jest.spyOn(FormData.prototype, 'append').mockImplementation(() => {});

  await keptFiles.toForm('photo.jpg');

  expect(append).toHaveBeenCalledWith('file', {
    uri: keptFiles.uriOf('photo.jpg'),
    name: 'photo.jpg',
    type: 'application/octet-stream',
  });
});

test('cached photos are forgotten on disk and in memory', async () => {
  await keptFiles.clearImageCache();

  expect(Image.clearDiskCache).toHaveBeenCalled();
  expect(Image.clearMemoryCache).toHaveBeenCalled();
});
