import type { FileRequest, Services } from '../platform/services';
import { checkSession } from './auth';
import type { AuthenticatedClient } from './authenticatedClient';
import { ApiError, classifyStatus } from './errors';

export interface FileShareRequest extends Pick<FileRequest, 'method' | 'fileName' | 'mimeType'> {
  /** Relative to the API address, with any query string. */
  path: string;
  /** Sent as JSON. */
  body?: object;
}

/** Downloads a file of the API to the share sheet. A failure rejects with an `ApiError`. */
export async function shareFile(
  { apiBaseUrl, fileSharing }: Pick<Services, 'apiBaseUrl' | 'fileSharing'>,
  { client, getAccessToken }: AuthenticatedClient,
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
    await checkSession(client);
    status = await downloadFile();
  }
  if (status !== 200) throw new ApiError(classifyStatus(status), { status });
}
