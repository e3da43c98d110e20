import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { pressBackButton } from '../../../test/deviceEvents';
import { RuntimeContext } from '../../runtime/RuntimeContext';
import { lightTheme } from '../../theme';
import { ModalSheet } from './ModalSheet';
import { SheetProvider } from './SheetProvider';

const RUNTIME = { services: { screenReader: { useIsEnabled: () => true } } };

function Providers({ children }) {
  return (
    <RuntimeContext value={RUNTIME}>
      <PaperProvider theme={lightTheme}>
        <SheetProvider>
          <Text>Screen content</Text>
          {children}
        </SheetProvider>
      </PaperProvider>
    </RuntimeContext>
  );
}

async function renderSheet() {
  const onClose = jest.fn();
  render(<ModalSheet isVisible title="First" onClose={onClose} />, { wrapper: Providers });
  await screen.findByText('First');
  return onClose;
}

async function renderStackedSheets() {
  const [onFirstClose, onSecondClose] = [jest.fn(), jest.fn()];
  const sheets = (
    <>
      <ModalSheet isVisible title="First" onClose={onFirstClose} />
      <ModalSheet isVisible title="Second" onClose={onSecondClose} />
    </>
  );
  render(sheets, { wrapper: Providers });
  await screen.findByText('Second');
  return { onFirstClose, onSecondClose };
}

test('the back button closes only the topmost sheet', async () => {
  const { onFirstClose, onSecondClose } = await renderStackedSheets();

  await pressBackButton();

  expect(onSecondClose).toHaveBeenCalledTimes(1);
  expect(onFirstClose).not.toHaveBeenCalled();
});

test('a closed sheet leaves the back button to the screen', async () => {
  const onClose = await renderSheet();
  screen.rerender(<ModalSheet isVisible={false} title="First" onClose={onClose} />);

  await pressBackButton();

  expect(onClose).not.toHaveBeenCalled();
});

test('a sheet whose owner unmounts while it opens is removed', async () => {
  await renderSheet();

  await act(async () => screen.rerender(null));

  expect(screen.queryByText('First')).not.toBeOnTheScreen();
});

test('a sheet that is replaced by a new key does not close its successor', async () => {
  const onClose = await renderSheet();

  screen.rerender(<ModalSheet key="next" isVisible title="Second" onClose={onClose} />);

  await screen.findByText('Second');
  expect(onClose).not.toHaveBeenCalled();
});

test('a sheet that finishes opening after it was closed is dismissed again', async () => {
  const onClose = await renderSheet();
  const { onChange } = screen.UNSAFE_getByType(BottomSheetModal.type).props;
  screen.rerender(<ModalSheet isVisible={false} title="First" onClose={onClose} />);

  await act(async () => onChange(0));

  expect(screen.queryByText('First')).not.toBeOnTheScreen();
});

describe('a screen reader', () => {
  test('cannot reach the screen under a sheet', async () => {
    await renderSheet();

    expect(screen.queryByText('Screen content')).not.toBeOnTheScreen();
  });

  test('reaches the screen again once the sheet closes', async () => {
    const onClose = await renderSheet();

    screen.rerender(<ModalSheet isVisible={false} title="First" onClose={onClose} />);

    expect(screen.getByText('Screen content')).toBeOnTheScreen();
  });

  test('cannot reach a sheet under another', async () => {
    await renderStackedSheets();

    expect(screen.queryByText('First')).not.toBeOnTheScreen();
  });

  test('closes a sheet with the escape gesture', async () => {
    const onClose = await renderSheet();

    fireEvent(screen.getByText('First'), 'accessibilityEscape');

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
