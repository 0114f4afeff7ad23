import type {Unsubscribe} from '../../shared/unsubscribe';

type PressListener = (slotId: string) => void;

/** Delivers each press once, and holds the latest one until there is a listener. */
export class ReminderPressQueue {
  private readonly listeners = new Set<PressListener>();
  private readonly pressedNotificationIds = new Set<string>();
  private undeliveredSlotId: string | null = null;

  addPress(notificationId: string, slotId: string): void {
    // A press that launches the app is reported as an event and as the initial notification.
    if (!this.pressedNotificationIds.has(notificationId)) {
      this.pressedNotificationIds.add(notificationId);
      this.undeliveredSlotId = slotId;
      this.deliverPress();
    }
  }

  addListener(listener: PressListener): Unsubscribe {
    this.listeners.add(listener);
    this.deliverPress();
    return () => this.listeners.delete(listener);
  }

  private deliverPress(): void {
    const slotId = this.undeliveredSlotId;
    if (slotId !== null && this.listeners.size > 0) {
      this.undeliveredSlotId = null;
      this.listeners.forEach(listener => listener(slotId));
    }
  }
}
