import type { NotificationPermission, Notifier } from "../../src/adapters/Notifier";
import { FailableFake } from "./FailableFake";

type NotifierCall =
  | { method: "schedule"; id: string; when: Date; text: string }
  | { method: "cancel"; id: string }
  | { method: "permission" | "requestPermission" | "openSystemSettings" };

export class FakeNotifier extends FailableFake implements Notifier {
  readonly calls: NotifierCall[] = [];
  /** The pending notifications by id. */
  readonly scheduled = new Map<string, { when: Date; text: string }>();
  currentPermission: NotificationPermission = "granted";
  /** The user's answer to the prompt; null means that the operating system shows no prompt. */
  promptResponse: NotificationPermission | null = null;

  async schedule(id: string, when: Date, text: string): Promise<void> {
    this.recordCall({ method: "schedule", id, when, text });
    this.scheduled.set(id, { when, text });
  }

  async cancel(id: string): Promise<void> {
    this.recordCall({ method: "cancel", id });
    this.scheduled.delete(id);
  }

  async permission(): Promise<NotificationPermission> {
    this.recordCall({ method: "permission" });
    return this.currentPermission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    this.recordCall({ method: "requestPermission" });
    this.currentPermission = this.promptResponse ?? this.currentPermission;
    return this.currentPermission;
  }

  async openSystemSettings(): Promise<void> {
    this.recordCall({ method: "openSystemSettings" });
  }

  private recordCall(call: NotifierCall): void {
    this.calls.push(call);
    this.throwIfFailing();
  }
}
