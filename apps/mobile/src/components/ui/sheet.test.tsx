import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { Unreachable } from '@/api/errors';
import { ConfirmDialog } from './confirm-dialog';
import { showFailure, ToastHost } from './toast';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn(() => true) }));

const app = (open) => (
  <>
    <ToastHost />
    <ConfirmDialog open={open} title="Leave?" message="Sure?" confirmLabel="Leave" />
  </>
);

it('keeps a retry toast in reach when the sheet that raised it closes', async () => {
  jest.useFakeTimers();
  const retry = jest.fn();
  render(app(false));
  screen.rerender(app(true));
  await act(async () => showFailure(new Unreachable(), retry));
  screen.rerender(app(false));
  await act(() => jest.advanceTimersByTimeAsync(1));

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(retry).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Retry')).toBeNull();
});

it('does not cover a screen that opens over its own', () => {
  useIsFocused.mockReturnValue(false);
  render(app(true));
  expect(screen.queryByText('Leave?')).toBeNull();
});
