import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Platform, View } from 'react-native';
import { App } from '../../src/app/App';
import { toLocalDate } from '../../src/domain/day';
import { TODAY } from '../builders';
import { createMemoryFiles } from '../standIns/memoryFiles';
import { createMemorySecrets } from '../standIns/memorySecrets';
import { createMemoryStore } from '../standIns/memoryStore';

const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Renders the whole app on TODAY with `plan` stored, and returns the services that it was given. */
export async function renderApp({ plan = undefined, ...overrides } = {}) {
  const services = {
    store: createMemoryStore(plan),
    secrets: createMemorySecrets(),
    clock: { getTime: () => toLocalDate(TODAY).getTime(), getMonotonicTime: () => 0 },
    files: createMemoryFiles(),
    locale: 'en-GB',
    Gradient: View,
    datePicker: { presentation: 'inline', Picker: View },
    applyNativeTheme: jest.fn(),
    ...overrides,
  };
  AppState.addEventListener.mockClear();
  render(<App services={services} />);
  await act(async () => {});
  return services;
}

export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(name) {
  return pressControl(TAB_ROLE, name);
}

export function queryTab(name) {
  return screen.queryByRole(TAB_ROLE, { name });
}

/** Types each text into the field that its key labels. */
export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, text));
  }
}

export async function changeAppState(state) {
  AppState.currentState = state;
  const subscriptions = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  await act(async () => subscriptions.forEach(([, listener]) => listener(state)));
}
