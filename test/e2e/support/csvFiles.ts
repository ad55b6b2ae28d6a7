import { readFile } from 'node:fs/promises';

/** Picks a file with `content`, text or bytes, on the Import screen. */
export async function uploadCsv(app, content, name = 'plan.csv') {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(/^Choose a(nother)? file$/);
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

/** Completes the open export dialog, and returns the downloaded file. */
export async function downloadCsv(app) {
  const downloadEvent = app.page.waitForEvent('download');
  await app.pressButton('Save as a file');
  const download = await downloadEvent;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}
