import { Linking, Platform } from 'react-native';
import { normalizeDigits } from '../../domain/decimal';
import { AppError } from '../../domain/errors';
import type { LinkOpener } from '../LinkOpener';

/** Returns the first number in `phone` without its formatting, extension or label. */
function getDialString(phone: string): string {
  const [firstNumber = ''] =
    /\+?[\s(]*\d[\d\s().\u2010-\u2015\u2212\u30fc-]*/.exec(normalizeDigits(phone)) ?? [];
  return firstNumber.replace(/[^+\d]/g, '');
}

// `canOpenURL` is false on Android for schemes outside the manifest's <queries>, so it is not used.
async function openUrl(url: string): Promise<void> {
  try {
    await Linking.openURL(url);
  } catch (cause) {
    throw new AppError('linkUnavailable', 'Linking.openURL found no handler', { cause });
  }
}

export const expoLinkOpener: LinkOpener = {
  async openDialer(phone) {
    try {
      await openUrl(`tel:${getDialString(phone)}`);
    } catch (error) {
      // iOS asks before it dials, and rejects when the user cancels.
      if (Platform.OS !== 'ios') throw error;
    }
  },

  openTextMessage(phone, body) {
    const separator = Platform.OS === 'ios' ? '&' : '?';
    return openUrl(`sms:${getDialString(phone)}${separator}body=${encodeURIComponent(body)}`);
  },

  openEmail: (email) => openUrl(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`),

  openDirections(address) {
    const prefix = Platform.OS === 'ios' ? 'maps://?daddr=' : 'geo:0,0?q=';
    return openUrl(prefix + encodeURIComponent(address));
  },

  openSystemSettings: () => Linking.openSettings(),
};
