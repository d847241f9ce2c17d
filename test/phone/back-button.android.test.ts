import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { deviceOf, fill, launch, press, pressAndroidBack, pressTab, see, seeScreen } from './support/phone';
import { jobAt } from './support/server';

test('Back asks before it loses typing, closes a dialog, and leads screen by screen to Home', async () => {
  const { helper } = await jobAt('Open');
  await launch(await deviceOf(helper));
  await press(/Tidy the terrace garden/);
  await press('Make offer');
  await fill({ 'Your price': '650' });

  pressAndroidBack();
  // A dialog is a window of its own, which gets the press in place of the app.
  fireEvent(await see('Leave'), 'requestClose');
  expect(screen.queryByText('Leave')).toBeNull();
  expect(screen.getByLabelText('Your price')).toHaveDisplayValue('650');

  pressAndroidBack();
  await press('Leave');
  await seeScreen('Tidy the terrace garden');
  pressAndroidBack();
  await see('Request help');

  await pressTab('Profile');
  expect(screen.queryByText('Request help')).toBeNull();
  pressAndroidBack();
  await see('Request help');
});
