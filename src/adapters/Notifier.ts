export type NotificationPermission = "granted" | "denied";

/** Local notifications. */
export interface Notifier {
  /** Replaces any scheduled notification with the same `id`. `when` must be in the future. */
  schedule(id: string, when: Date, text: string): Promise<void>;
  /** Does nothing when no notification has this `id`. */
  cancel(id: string): Promise<void>;
  /** Reads the permission without prompting. */
  permission(): Promise<NotificationPermission>;
  /** Prompts when the operating system still allows it. */
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
}
