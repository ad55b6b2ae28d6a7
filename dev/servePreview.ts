import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Builds the browser entry for production and serves it on a free loopback port. */
export async function servePreview(): Promise<{ url: string; stopServer(): Promise<void> }> {
  const { build, preview } = await import('vite');
  const outDir = await mkdtemp(join(tmpdir(), 'tideline-preview-'));
  const config = {
    configFile: 'dev/vite.config.mts',
    logLevel: 'error',
    build: { outDir },
    preview: { port: 0 },
  } as const;
  await build(config);
  const server = await preview(config);
  const url = server.resolvedUrls?.local[0];
  if (!url) throw new Error('The preview server has no local URL');
  return {
    url,
    async stopServer() {
      await server.close();
      await rm(outDir, { recursive: true });
    },
  };
}
