import { createSeededApi, startTestApp } from '../../test/support/startTestApp';
import { shareFile } from './fileShare';

const REQUEST = {
  method: 'POST',
  path: '/visit-summary',
  body: { title: 'Summary' },
  fileName: 'summary.pdf',
  mimeType: 'application/pdf',
} as const;

async function setUpSharing() {
  const api = createSeededApi();
  const app = await startTestApp(api);
  const download = jest.spyOn(app.services.fileSharing, 'downloadAndShare');
  return { api, app, download, share: () => shareFile(app.services, app, REQUEST) };
}

it('sends the body as JSON with the access token', async () => {
  const { app, share } = await setUpSharing();
  await share();
  expect(app.services.fileSharing.listSharedFiles()).toMatchObject([
    {
      url: `${app.services.apiBaseUrl}/visit-summary`,
      body: '{"title":"Summary"}',
      headers: {
        Authorization: `Bearer ${await app.getAccessToken()}`,
        'Content-Type': 'application/json',
      },
    },
  ]);
});

it('retries with a new token after a 401', async () => {
  const { api, download, share } = await setUpSharing();
  api.expireAccessTokens();
  download.mockResolvedValueOnce(401);
  await share();
  const tokens = download.mock.calls.map(([request]) => request.headers.Authorization);
  expect(new Set(tokens).size).toBe(2);
});

it('rejects after a second 401', async () => {
  const { download, share } = await setUpSharing();
  download.mockResolvedValue(401);
  await expect(share()).rejects.toMatchObject({ status: 401 });
  expect(download).toHaveBeenCalledTimes(2);
});

it('rejects as unreachable without a connection', async () => {
  const { app, share } = await setUpSharing();
  app.services.network.setConnected(false);
  await expect(share()).rejects.toMatchObject({ kind: 'unreachable', status: null });
});

it.each([
  [503, 'unreachable'],
  [429, 'http'],
])('rejects status %d as %s', async (status, kind) => {
  const { download, share } = await setUpSharing();
  download.mockResolvedValue(status);
  await expect(share()).rejects.toMatchObject({ kind, status });
});
