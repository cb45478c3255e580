import type { LowStockAlert, Notifier } from '../../src/device/Notifier';

export class FakeNotifier implements Notifier {
  alerts: LowStockAlert[] = [];
  isPermissionDenied = false;

  async notifyLowStock(alert: LowStockAlert) {
    if (!this.isPermissionDenied) this.alerts.push(alert);
  }
}
