import './setup';

import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { TextInput } from 'react-native';

import { createTestApp, type TestApp, type TestAppOptions } from '@/store/__tests__/createTestApp';
import { createTestServices, type TestServicesOptions } from '@/store/__tests__/createTestServices';
import { useLogbook } from '@/store/hooks';

import { TypedDateTimePicker } from '../../../dev/TypedDateTimePicker';
import { AppProviders } from '../shell/AppProviders';

const inputs = { DateTimePicker: TypedDateTimePicker, SheetTextInput: TextInput };

afterEach(() => jest.useRealTimers());

/** Runs pending promises, and the timers of the next `durationMs`. */
export async function advanceTimers(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the real routes on `services`, in place of any earlier launch. */
export async function renderApp(services, { initialUrl = '/', onOpen = (_logbook) => {} } = {}) {
  function ReportLogbook() {
    onOpen(useLogbook());
    return null;
  }
  function Providers({ children }) {
    return (
      <AppProviders services={services} inputs={inputs}>
        <ReportLogbook />
        {children}
      </AppProviders>
    );
  }
  renderRouter('src/app', { initialUrl, wrapper: Providers });
  await advanceTimers();
}

export async function renderFreshInstall(options: TestServicesOptions = {}) {
  const services = await createTestServices({ permission: 'undetermined', ...options });
  await renderApp(services);
  return services;
}

/** Shows `app`, which was arranged without screens. Its shorthands then read the shown logbook. */
export async function showApp(app: TestApp, initialUrl = '/') {
  await app.close();
  await renderApp(app.services, { initialUrl, onOpen: (logbook) => (app.logbook = logbook) });
}

export async function renderTestApp(options: TestAppOptions = {}, initialUrl = '/') {
  const app = await createTestApp(options);
  await showApp(app, initialUrl.replace(':id', app.state.protocols[0]?.id ?? ''));
  return app;
}

export async function relaunchApp(app: TestApp, dateTime?: string) {
  screen.unmount();
  await advanceTimers();
  if (dateTime) app.services.clock.setDateTime(dateTime);
  await showApp(app);
}

export async function moveClock(app: TestApp, dateTime: string) {
  act(() => app.services.clock.setDateTime(dateTime));
  await advanceTimers();
}

/** Presses the last match, which is the one in the topmost dialog or sheet. */
export async function press(name: string | RegExp, role = 'button', position = {}) {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1), { nativeEvent: position });
  await advanceTimers();
}

export function enterText(label: string, value: string) {
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1), value);
}

export async function pickDateTime(buttonName: RegExp, { date = '', time = '' }) {
  await press(buttonName);
  if (date) enterText('Date (YYYY-MM-DD)', date);
  if (time) enterText('Time (HH:mm)', time);
  await press('Done');
}

export async function openProtocolEditor(name = 'BPC-157') {
  await press('Add peptide');
  await press(name);
}

export async function openProtocolDetail(name = 'BPC-157') {
  await press('Peptides', 'tab');
  await press(new RegExp(`^${name}`));
}
