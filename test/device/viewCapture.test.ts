import { captureRef } from 'react-native-view-shot';
import { expoViewCapture } from '../../src/device/expo/viewCapture';

jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn().mockResolvedValue('/9j/2Q=='),
}));

test('captureView requests a JPEG of the view as base64', async () => {
  const view = {};

  await expoViewCapture.captureView(view);

  expect(captureRef).toHaveBeenCalledWith(
    view,
    expect.objectContaining({ format: 'jpg', result: 'base64' }),
  );
});

test('captureView returns the decoded bytes', async () => {
  expect([...(await expoViewCapture.captureView({}))]).toEqual([0xff, 0xd8, 0xff, 0xd9]);
});
