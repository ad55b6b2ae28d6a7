import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { buildPlan } from '../builders';
import { changeAppState, pressButton, renderApp } from './renderApp';

test('an open picker closes when the app becomes inactive', async () => {
  await renderApp({ plan: buildPlan() });
  await pressButton('Account, All accounts');
  await screen.findByRole('button', { name: 'Manage accounts' });

  await changeAppState('inactive');

  expect(screen.queryByRole('button', { name: 'Manage accounts' })).toBeNull();
});

test('an open picker flips above its field when hiding the keyboard moves the field down', async () => {
  await renderApp({ plan: buildPlan() });
  await pressButton('Account, All accounts');
  const getMenuPosition = () => screen.UNSAFE_getByType(Dropdown).props.dropdownPosition;
  expect(getMenuPosition()).toBe('bottom');

  const fieldTop = Dimensions.get('window').height - 100;
  const measureSpy = jest
    .spyOn(View.prototype, 'measureInWindow')
    .mockImplementation((callback) => callback(16, fieldTop, 358, 48));
  await act(async () => DeviceEventEmitter.emit('keyboardDidHide'));
  measureSpy.mockRestore();

  expect(getMenuPosition()).toBe('top');
});
