import { Linking, Platform } from 'react-native';
import { expoLinkOpener } from '../../src/device/expo/linkOpener';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['(555) 010-0142', 'tel:5550100142'],
  ['+84 90.123.4567', 'tel:+84901234567'],
  ['555-0142 ext. 12', 'tel:5550142'],
  ['Office 555-0142 / 555-0199', 'tel:5550142'],
  ['０９０ー１２３４ー５６７８', 'tel:09012345678'],
])('openDialer turns %s into %s', async (phone, expectedUrl) => {
  await expoLinkOpener.openDialer(phone);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test.each([
  ['ios', 'sms:5550142&body=A%20%26%20B%3F'],
  ['android', 'sms:5550142?body=A%20%26%20B%3F'],
])('openTextMessage on %s encodes the body', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await expoLinkOpener.openTextMessage('555-0142', 'A & B?');

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test.each([
  ['ios', 'maps://?daddr=Unit%20%234'],
  ['android', 'geo:0,0?q=Unit%20%234'],
])('openDirections on %s encodes the address', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await expoLinkOpener.openDirections('Unit #4');

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('openEmail keeps URL syntax in an address as text', async () => {
  await expoLinkOpener.openEmail('r&d?@example.com');

  expect(Linking.openURL).toHaveBeenLastCalledWith('mailto:r%26d%3F@example.com');
});

test('a link without a handler throws linkUnavailable', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

  await expect(expoLinkOpener.openEmail('ana@example.com')).rejects.toMatchObject({
    code: 'linkUnavailable',
  });
});

test('cancelling the call prompt on iOS is not an error', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(expoLinkOpener.openDialer('555-0142')).resolves.toBeUndefined();
});
