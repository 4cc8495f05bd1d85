import { servePreview } from './previewServer.mjs';

/** Playwright calls the returned function when the run ends. */
export default async function setUpBrowser() {
  const { close } = await servePreview();
  return close;
}
