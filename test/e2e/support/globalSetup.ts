import { servePreview } from '../../../dev/servePreview';

/** Serves a production build, unless TIDELINE_URL already names a running server. */
export default async function startServer() {
  if (process.env.TIDELINE_URL) return undefined;
  const { url, stopServer } = await servePreview();
  process.env.TIDELINE_URL = url;
  return stopServer;
}
