import expectedData from '../../test/fixtures/v1/storedState.expected.json';
import entries from '../../test/fixtures/v1/storedState.json';
import { openDeviceStore } from '../../test/support/storedData';

// storedState.json is the AsyncStorage content that version 1 wrote. It must never be regenerated.

test('the stored state of version 1 opens with all of its data', async () => {
  const { result } = await openDeviceStore(entries);
  expect(result).toEqual({ status: 'loaded', data: expectedData });
});
