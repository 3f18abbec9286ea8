import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import type { FileRequest, FileSharing } from '../services';

/** On Android the library sets no read timeout for a download, so a stalled one never ends. */
export const DOWNLOAD_TIMEOUT_MS = 180_000;

function getDownloadDirectory(): string {
  return `${BlobUtil.fs.dirs.CacheDir}/downloads`;
}

async function deleteIfPresent(path: string): Promise<void> {
  if (await BlobUtil.fs.exists(path)) await BlobUtil.fs.unlink(path);
}

async function downloadFile(request: FileRequest, path: string): Promise<number> {
  const { method, url, headers, body } = request;
  const task = BlobUtil.config({ path }).fetch(method, url, headers, body);
  const timer = setTimeout(() => task.cancel(), DOWNLOAD_TIMEOUT_MS);
  try {
    return (await task).info().status;
  } catch (error) {
    await deleteIfPresent(path);
    throw error;
  } finally {
    clearTimeout(timer);
  }
}

async function downloadAndShare(request: FileRequest): Promise<number> {
  // A file name can contain a profile's name; these characters would alter the path or its URL.
  const fileName = request.fileName.replace(/[/\\:*?"<>|#%\s]/g, '_');
  const path = `${getDownloadDirectory()}/${fileName}`;
  const status = await downloadFile(request, path);
  if (status === 200) {
    // The file stays afterwards: on Android the receiving app reads it once the sheet has closed.
    await Share.open({ url: `file://${path}`, type: request.mimeType, failOnCancel: false });
  } else {
    await deleteIfPresent(path);
  }
  return status;
}

export const fileSharing: FileSharing = {
  downloadAndShare,
  deleteDownloads: () => deleteIfPresent(getDownloadDirectory()),
};
