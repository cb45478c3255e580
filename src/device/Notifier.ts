export interface LowStockAlert {
  title: string;
  body: string;
  /** The name under which Android's settings list these notifications. */
  channelName: string;
}

export interface Notifier {
  /** Shows a local notification, asking for permission the first time. Does nothing if denied. */
  notifyLowStock(alert: LowStockAlert): Promise<void>;
}
