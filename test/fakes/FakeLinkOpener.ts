import type { LinkOpener } from '../../src/device/LinkOpener';

export class FakeLinkOpener implements LinkOpener {
  openedLinks: Record<string, string>[] = [];

  async openDialer(phone: string) {
    this.openedLinks.push({ app: 'dialer', phone });
  }

  async openTextMessage(phone: string, body: string) {
    this.openedLinks.push({ app: 'messages', phone, body });
  }

  async openEmail(email: string) {
    this.openedLinks.push({ app: 'mail', email });
  }

  async openDirections(address: string) {
    this.openedLinks.push({ app: 'maps', address });
  }

  async openSystemSettings() {
    this.openedLinks.push({ app: 'settings' });
  }
}
