import { type Instant } from '@cpr-alert/core';

export interface NotificationAccess {
  notifications: 'granted' | 'denied' | 'undetermined';
  /** Whether an alarm can be shown while the volunteer is not looking at the app. */
  canAlert: boolean;
  /** Whether alarms sound through the mute switch. Only on iOS, in a build with Apple's entitlement. */
  criticalAlerts: boolean | null;
  /** Android only: whether battery optimisation may cut the app off. */
  batteryRestricted: boolean | null;
}

/** Its text shows on the lock screen, so it never holds the victim's address. */
export interface Notice {
  id: string;
  title: string;
  body: string;
}

export type NoticeAction = 'accept' | 'decline';

export interface Notifications {
  readAccess(): Promise<NotificationAccess>;
  requestAccess(): Promise<void>;
  /** Sounds the alarm until it is removed, or for `durationMs`. */
  ring(notice: Notice, durationMs: number): Promise<void>;
  announce(notice: Notice): Promise<void>;
  remove(id: string): Promise<void>;
  /** Moves the one reminder that location has stopped to a time on the phone's clock, or calls it off. */
  setReminder(at: Instant | null): Promise<void>;
  /** Call it once, from the entry file. */
  onAction(handler: (id: string, action: NoticeAction) => Promise<void>): void;
}
