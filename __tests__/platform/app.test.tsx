// Renders the real screens with the phone's components, which the browser tests never load.
import { setTimeout as sleep } from 'node:timers/promises';
import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../app/App';
import { PhoneDatePicker } from '../../components/ui/PhoneDatePicker';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { openMemoryConnection } from '../../dev/fakes/openMemoryConnection';

const NATIVE_COMPONENTS = { SheetTextInput: BottomSheetTextInput, DatePicker: PhoneDatePicker };

async function launchApp(services = createFakeServices(new FakeClock(), openMemoryConnection)) {
  render(<App services={services} nativeComponents={NATIVE_COMPONENTS} />);
  await screen.findByRole('tab', { name: 'Train' }, { timeout: 30_000 });
  return services;
}

test.each([
  ['Exercises', 'Chest'],
  ['History', 'No workouts yet — start one on Train.'],
  ['Body', 'Food guide'],
  ['Settings', 'Language'],
])('the %s tab renders', async (tabName, expectedText) => {
  await launchApp();
  fireEvent.press(screen.getByRole('tab', { name: tabName }));
  // The tab navigator updates its state on a short timer after a change of tab.
  await act(() => sleep(100));
  expect(await screen.findByText(expectedText, {}, { timeout: 30_000 })).toBeOnTheScreen();
});

test('a recreated root joins the running workout', async () => {
  const services = await launchApp();
  fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  await act(() => (services.clock as FakeClock).advanceTime(10_000));
  screen.unmount();
  await launchApp(services);
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('a database that failed to open is opened again by Retry', async () => {
  const openConnection = jest
    .fn(openMemoryConnection)
    .mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
  render(
    <App
      services={createFakeServices(new FakeClock(), openConnection)}
      nativeComponents={NATIVE_COMPONENTS}
    />,
  );
  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }, { timeout: 30_000 }));
  expect(await screen.findByRole('tab', { name: 'Train' }, { timeout: 30_000 })).toBeOnTheScreen();
});
