/** Opens other apps. Each method throws `linkUnavailable` if no app handles the link. */
export interface LinkOpener {
  openDialer(phone: string): Promise<void>;
  openTextMessage(phone: string, body: string): Promise<void>;
  openEmail(email: string): Promise<void>;
  openDirections(address: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}
