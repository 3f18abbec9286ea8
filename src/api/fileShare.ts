import type { AxiosInstance } from 'axios';

import type { FileRequest, Services } from '../platform/services';
import { ApiError } from './errors';

export interface FileShareRequest extends Pick<FileRequest, 'method' | 'fileName' | 'mimeType'> {
  /** Relative to the API address, with any query string. */
  path: string;
  /** Sent as JSON. */
  body?: object;
}

interface Credentials {
  client: AxiosInstance;
  getAccessToken(): Promise<string>;
}

/** Downloads a file of the API to the share sheet. A failure rejects with an `ApiError`. */
export async function shareFile(
  { apiBaseUrl, fileSharing }: Pick<Services, 'apiBaseUrl' | 'fileSharing'>,
  { client, getAccessToken }: Credentials,
  { path, body, ...file }: FileShareRequest,
): Promise<void> {
  async function downloadFile(): Promise<number> {
    const headers = {
      Authorization: `Bearer ${await getAccessToken()}`,
      ...(body && { 'Content-Type': 'application/json' }),
    };
    const request = {
      ...file,
      url: apiBaseUrl + path,
      headers,
      body: body && JSON.stringify(body),
    };
    return fileSharing.downloadAndShare(request).catch(() => {
      throw new ApiError('unreachable');
    });
  }

  let status = await downloadFile();
  if (status === 401) {
    // A download bypasses `client`. Any request through it replaces the token or ends the session.
    await client.get('/profiles');
    status = await downloadFile();
  }
  if (status !== 200) {
    throw new ApiError(status >= 502 && status <= 504 ? 'unreachable' : 'http', { status });
  }
}
