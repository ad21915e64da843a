import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Text } from '@/components';
import { ChooserSheet } from '@/features/shell/chooser-sheet';

// Apart from the other tests of the shell, whose router swaps Reanimated for a mock that the sheet cannot run on.
jest.mock('expo-router', () => ({ useIsFocused: () => true }));

const insets = { top: 47, bottom: 34, left: 0, right: 0 };
const metrics = { insets, frame: { x: 0, y: 0, width: 390, height: 844 } };

test('the centre tab’s sheet opens with its choices, and closes', async () => {
  jest.useFakeTimers();
  const onClose = jest.fn();
  render(
    <SafeAreaProvider initialMetrics={metrics}>
      <ChooserSheet open title="Speak up" onClose={onClose}>
        <Text>File a complaint</Text>
      </ChooserSheet>
    </SafeAreaProvider>,
  );
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(screen.getByText('File a complaint')).toBeTruthy();
  fireEvent.press(screen.getByLabelText('Close'));
  expect(onClose).toHaveBeenCalled();
});
