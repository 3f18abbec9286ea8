import express, { type RequestHandler } from 'express';
import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import path from 'node:path';
import { pipeline } from 'node:stream';

import { PROJECT_DIRECTORY } from './paths';
import { listenOnLoopback } from './ports';

interface PreviewServerOptions {
  port: number;
  apiUrl: string;
  /** Serves at least app.js and app.css. */
  handlers: RequestHandler[];
}

interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

function createProxy(apiUrl: string): RequestHandler {
  return (request, response) => {
    const { method, headers } = request;
    const apiRequest = sendRequest(apiUrl, { path: request.url, method, headers, agent: false });
    apiRequest.on('response', (apiResponse) => {
      response.writeHead(apiResponse.statusCode ?? 502, apiResponse.headers);
      // pipeline destroys `response` on a failure, which is all the handling that it needs.
      pipeline(apiResponse, response, () => {});
    });
    // A phone sees an unreachable API as a network error, not as a gateway's status code.
    apiRequest.on('error', () => response.destroy());
    request.pipe(apiRequest);
  };
}

function serveDirectory(relativePath: string): RequestHandler {
  return express.static(path.join(PROJECT_DIRECTORY, relativePath), { extensions: ['html'] });
}

/** Serves the frame with its panel at `/`, the app alone at `/app`, and the API under `/api`. */
export async function startPreviewServer(options: PreviewServerOptions): Promise<PreviewServer> {
  const app = express()
    .use('/api', createProxy(options.apiUrl))
    .use('/assets/src', serveDirectory('src'))
    .use('/assets/node_modules', serveDirectory('node_modules'))
    .use(serveDirectory('dev/preview/public'))
    .use(options.handlers);
  const server = createServer(app);
  const port = await listenOnLoopback(server, options.port);
  return {
    url: `http://localhost:${port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** Resolves with the bundle at `bundlePath` of a running preview, or rejects with Metro's message. */
export async function fetchBundle(previewUrl: string, bundlePath: string): Promise<string> {
  const response = await fetch(new URL(bundlePath, previewUrl));
  const body = await response.text();
  if (response.ok) return body;
  const isMetroError = response.headers.get('content-type')?.includes('json');
  const reason = isMetroError ? (JSON.parse(body) as { message: string }).message : body;
  throw new Error(`Bundling ${bundlePath} failed: ${reason}`);
}
