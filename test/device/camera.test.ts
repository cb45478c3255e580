import { Camera } from 'expo-camera';
import { expoCamera } from '../../src/device/expo/camera';

jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'denied'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('requestPermission maps %j to %s', async (response, expectedPermission) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue(response);

  expect(await expoCamera.requestPermission()).toBe(expectedPermission);
});
