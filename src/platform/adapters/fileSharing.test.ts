import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import { DOWNLOAD_TIMEOUT_MS, fileSharing } from './fileSharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  fs: { dirs: { CacheDir: '/cache' }, exists: async () => true, unlink: jest.fn() },
}));

const PATH = '/cache/downloads/summary.pdf';
const REQUEST = {
  method: 'GET',
  url: 'https://api.example.com/summary',
  headers: {},
  fileName: 'summary.pdf',
  mimeType: 'application/pdf',
};

function mockDownload(task) {
  jest.mocked(BlobUtil.config).mockReturnValue({ fetch: () => task });
}

function mockResponse(status) {
  mockDownload(Promise.resolve({ info: () => ({ status }) }));
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
});

test('shares the downloaded file', async () => {
  mockResponse(200);

  await fileSharing.downloadAndShare(REQUEST);

  expect(Share.open).toHaveBeenCalledWith({
    url: `file://${PATH}`,
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('resolves with an error status and shares nothing', async () => {
  mockResponse(401);

  expect(await fileSharing.downloadAndShare(REQUEST)).toBe(401);
  expect(Share.open).not.toHaveBeenCalled();
});

test('deletes an incomplete download', async () => {
  mockDownload(Promise.reject(new Error('Download interrupted.')));

  await expect(fileSharing.downloadAndShare(REQUEST)).rejects.toThrow('interrupted');
  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith(PATH);
});

test('cancels a stalled download', async () => {
  let cancel;
  const task = new Promise((_resolve, reject) => (cancel = () => reject(new Error('canceled'))));
  mockDownload(Object.assign(task, { cancel }));

  const result = fileSharing.downloadAndShare(REQUEST);
  jest.advanceTimersByTime(DOWNLOAD_TIMEOUT_MS);

  await expect(result).rejects.toThrow('canceled');
});

test('keeps a file name with separators inside the download directory', async () => {
  mockResponse(200);

  await fileSharing.downloadAndShare({ ...REQUEST, fileName: '../太郎 #1.pdf' });

  expect(BlobUtil.config).toHaveBeenCalledWith({ path: '/cache/downloads/.._太郎__1.pdf' });
});
