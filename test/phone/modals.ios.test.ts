import { expect, jest, test } from '@jest/globals';
import { useModalTurn } from '@oddjobs/app/src/device/modal-turns';
import { act, renderHook } from '@testing-library/react-native';

jest.useFakeTimers();

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

test('a modal opens at once, unless another is still leaving', async () => {
  const { result, rerender } = renderHook(
    (open) => ({ dialog: useModalTurn(open === 'dialog'), sheet: useModalTurn(open === 'sheet') }),
    { initialProps: 'sheet' },
  );
  await pass(0);
  expect(result.current).toEqual({ sheet: true, dialog: false });

  rerender('dialog');
  await pass(300);
  expect(result.current).toEqual({ sheet: false, dialog: false });
  await pass(200);
  expect(result.current).toEqual({ sheet: false, dialog: true });
});
