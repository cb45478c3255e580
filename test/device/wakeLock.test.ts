import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { expoWakeLock } from '../../src/device/expo/wakeLock';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn().mockResolvedValue(),
  deactivateKeepAwake: jest.fn().mockResolvedValue(),
}));

test('release deactivates the tag that acquire activated', async () => {
  await expoWakeLock.acquire();

  await expoWakeLock.release();

  expect(deactivateKeepAwake).toHaveBeenCalledWith(...activateKeepAwakeAsync.mock.lastCall);
});

test('acquire resolves when the system refuses the lock', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  activateKeepAwakeAsync.mockRejectedValueOnce(new Error('simulated refusal'));

  await expect(expoWakeLock.acquire()).resolves.toBeUndefined();
});
