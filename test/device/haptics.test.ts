import { notificationAsync, selectionAsync } from 'expo-haptics';
import { expoHaptics } from '../../src/device/expo/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

test('playSelection plays the selection feedback', () => {
  expoHaptics.playSelection();

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test('playSuccess plays the success feedback', () => {
  expoHaptics.playSuccess();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});
