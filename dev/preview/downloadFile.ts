import type { FileRequest } from '../../src/platform/services';

/** Saves the response as a browser download, in place of a phone's share sheet. */
export async function downloadFile(request: FileRequest): Promise<number> {
  const { url, method, headers, body, fileName } = request;
  const response = await fetch(url, { method, headers, body });
  if (response.status === 200) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  }
  return response.status;
}
