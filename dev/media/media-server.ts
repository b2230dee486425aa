import cors from 'cors';
import express, { type Request } from 'express';

import { getOrigin, type RunningServer, startHttpServer } from '../http-server';
import type { DiskMediaSettings } from './disk-media-store';
import { createObjectDirectory } from './object-directory';
import { signRequest } from './url-signature';

/** No media id starts with a dot. */
const DIRECTORY_ROUTE = '/.directory';

/** Lets another process open the store of a running server. */
export async function fetchMediaDirectory(port: number): Promise<string> {
  return (await fetch(getOrigin(port) + DIRECTORY_ROUTE)).text();
}

function getMediaId(request: Request): string {
  return request.path.slice(1);
}

function isAuthorised(request: Request, secret: string): boolean {
  const expiresAt = Number(request.query.expiresAt);
  const expectedSignature = signRequest(secret, {
    method: request.method,
    id: getMediaId(request),
    expiresAt,
    sizeBytes: request.method === 'PUT' ? Number(request.get('content-length')) : 0,
  });
  return request.query.signature === expectedSignature && Date.now() <= expiresAt;
}

/** Answers the URLs that `createDiskMediaStore` signs, with the status codes of an S3 server. */
export function startMediaServer(settings: DiskMediaSettings): Promise<RunningServer> {
  const objects = createObjectDirectory(settings.directory);
  const app = express();

  app.get(DIRECTORY_ROUTE, (_request, response) => {
    response.type('text').send(settings.directory);
  });

  app.use(cors());
  app.use((request, response, next) => {
    if (isAuthorised(request, settings.secret)) next();
    else response.sendStatus(403);
  });

  app.get('/*id', async (request, response) => {
    const id = getMediaId(request);
    const contentType = await objects.readContentType(id);
    if (contentType === null) {
      response.sendStatus(404);
      return;
    }
    // The default data directory is `.data`.
    response.type(contentType).sendFile(objects.getPath(id), { dotfiles: 'allow' });
  });

  app.put('/*id', async (request, response) => {
    const contentType = request.get('content-type') ?? 'application/octet-stream';
    try {
      await objects.write(getMediaId(request), contentType, () => request);
      response.sendStatus(200);
    } catch (error) {
      if (!request.readableAborted) throw error;
    }
  });

  return startHttpServer(app, settings.port);
}
