import type { LocalNotification, NotificationAdapter } from '@/device/adapters';

/** Keeps the system's scheduled notifications equal to a list. */
export class NotificationScheduler {
  private previousRun: Promise<unknown> = Promise.resolve();

  constructor(private readonly adapter: NotificationAdapter) {}

  /** Runs after any earlier call has finished, so the latest list wins. */
  replaceSchedule(notifications: LocalNotification[]): Promise<void> {
    const run = this.previousRun.then(() => this.reconcileSchedule(notifications));
    this.previousRun = Promise.allSettled([run]);
    return run;
  }

  private async reconcileSchedule(notifications: LocalNotification[]): Promise<void> {
    const scheduledIds = await this.adapter.listScheduledIds();
    for (const id of scheduledIds) {
      if (!notifications.some((notification) => notification.id === id))
        await this.adapter.cancelNotification(id);
    }
    for (const notification of notifications) {
      if (!scheduledIds.includes(notification.id))
        await this.adapter.scheduleNotification(notification);
    }
  }
}
