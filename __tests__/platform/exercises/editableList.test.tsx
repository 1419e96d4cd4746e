import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo, TextInput } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { CategoryEditor } from '../../../components/exercises/CategoryEditor';
import { AppStoresContext } from '../../../src/hooks/useAppStores';
import { PlatformContext } from '../../../src/hooks/usePlatform';
import { createTestApp, type TestApp } from '../../support/createTestApp';

// Metro loads the package's source on a phone. Jest would load a build that lacks its worklets.
jest.mock('react-native-draggable-flatlist', () =>
  jest.requireActual('react-native-draggable-flatlist/src'),
);

async function renderCategoryEditor() {
  const app = await createTestApp();
  const platform = {
    haptics: app.services.haptics,
    SheetTextInput: TextInput,
    DatePicker: () => null,
  };
  render(
    <GestureHandlerRootView>
      <PlatformContext value={platform}>
        <AppStoresContext value={app}>
          <I18nextProvider i18n={app.i18n}>
            <CategoryEditor />
          </I18nextProvider>
        </AppStoresContext>
      </PlatformContext>
    </GestureHandlerRootView>,
  );
  return app;
}

async function performAction(app: TestApp, name: string, actionName: 'moveUp' | 'moveDown') {
  fireEvent(screen.getByLabelText(`Reorder ${name}`), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await act(() => app.clock.advanceTime(0));
}

function listFirstRows() {
  return screen
    .getAllByLabelText(/^Reorder /)
    .slice(0, 3)
    .map(({ props }) => props.accessibilityLabel.replace('Reorder ', ''));
}

test('the move actions reorder the rows and announce the new position', async () => {
  const app = await renderCategoryEditor();
  await performAction(app, 'Chest', 'moveDown');
  await performAction(app, 'Shoulders', 'moveUp');
  expect(listFirstRows()).toEqual(['Back', 'Shoulders', 'Chest']);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Shoulders is now number 2 of 10',
  );
});

test('the first row cannot move up', async () => {
  const app = await renderCategoryEditor();
  await performAction(app, 'Chest', 'moveUp');
  expect(listFirstRows()).toEqual(['Chest', 'Back', 'Shoulders']);
});

test('a failed write puts the row back and says so', async () => {
  const app = await renderCategoryEditor();
  app.services.databaseFaults.failsWrites = true;
  await performAction(app, 'Chest', 'moveDown');
  expect(listFirstRows()).toEqual(['Chest', 'Back', 'Shoulders']);
  expect(app.toastStore.getState().toast?.tone).toBe('error');
});
