import { screen } from '@testing-library/react-native';
import { buildItem, buildPlan, TODAY } from '../builders';
import { pressButton, pressControl, renderApp } from './renderApp';

const PLAN = buildPlan({ items: [buildItem()] });

async function openSettings() {
  const services = await renderApp({ plan: PLAN });
  await pressButton('Settings');
  return services;
}

test('a shared export restores the plan after erasing', async () => {
  const { files, store } = await openSettings();
  await pressButton('Erase all data');
  await pressButton('Export first');
  await pressButton('Share');
  await screen.findByText('Export shared');
  expect(store.data.preferences.lastExportDate).toBe(TODAY);
  await pressControl('checkbox', /^I understand/);
  await pressButton('Erase everything');
  await screen.findByText('Add your first account');

  files.pickResult = { status: 'read', ...files.sentFiles[0] };
  await pressButton(/^Import/);
  await pressButton('Choose a file');
  await pressButton('Import');
  expect(store.data).toMatchObject(PLAN);
});

test('a failed export is reported, is not recorded and does not lead on to erasing', async () => {
  const { files, store } = await openSettings();
  files.isFailing = true;
  await pressButton('Erase all data');
  await pressButton('Export first');
  await pressButton('Save as a file');
  await screen.findByText(/^Could not export/);
  expect(store.data.preferences.lastExportDate).toBeUndefined();
  expect(screen.queryByText('Erase everything')).toBeNull();
});

test('a file that cannot be opened is reported', async () => {
  const { files } = await openSettings();
  files.isFailing = true;
  await pressButton(/^Import from CSV/);
  await pressButton('Choose a file');
  expect(await screen.findByText(/^This file could not be opened/)).toBeOnTheScreen();
});
