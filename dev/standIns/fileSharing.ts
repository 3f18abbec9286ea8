import type { FileRequest, FileSharing } from '../../src/platform/services';
import type { NetworkStandIn } from './network';

export interface FileSharingStandIn extends FileSharing {
  /** The requests of the files that were shared and not yet deleted. */
  listSharedFiles(): FileRequest[];
}

/** `download` performs the request and resolves with its HTTP status. */
export function createFileSharingStandIn(
  network: NetworkStandIn,
  download: (request: FileRequest) => Promise<number> = async () => 200,
): FileSharingStandIn {
  let sharedFiles: FileRequest[] = [];
  return {
    async downloadAndShare(request) {
      if (!network.isConnected())
        throw new Error(`Download of ${request.fileName} failed: offline`);
      const status = await download(request);
      if (status === 200) sharedFiles = [...sharedFiles, request];
      return status;
    },
    async deleteDownloads() {
      sharedFiles = [];
    },
    listSharedFiles: () => sharedFiles,
  };
}
