import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

const HOST = '127.0.0.1';
const previewDir = process.env.PREVIEW_DIR ?? path.join(import.meta.dirname, '../../dev/dist');

export const previewPort = Number(process.env.PREVIEW_PORT ?? 4173);

export const previewUrl = (port = previewPort) => `http://${HOST}:${port}`;

/** Serves the static preview on loopback. Port 0 takes any free port. */
export async function servePreview({ dir = previewDir, port = previewPort } = {}) {
  if (!existsSync(path.join(dir, 'index.html'))) {
    throw new Error(`There is no preview in ${dir}. Run \`npm run preview:build\` first.`);
  }
  const server = createServer(sirv(dir, { etag: true })).listen(port, HOST);
  await once(server, 'listening');

  return {
    url: previewUrl(server.address().port),
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
