import type { Clock } from './clock/clock';
import type { CrashReporter } from './crashReports/crashReporter';
import type { FileExchange } from './files/fileExchange';
import type { Haptics } from './haptics/haptics';
import type { LocaleSource } from './locale/localeSource';
import type { NotificationScheduler } from './notifications/notificationScheduler';
import type { RepositoryPair } from './storage/repository';
import type { HomeWidget } from './widget/homeWidget';

/** Every external dependency of the app. An entry point builds it and passes it to the root. */
export interface Services {
  repositories: RepositoryPair;
  notifications: NotificationScheduler;
  crashReporter: CrashReporter;
  files: FileExchange;
  clock: Clock;
  localeSource: LocaleSource;
  haptics: Haptics;
  /** Null in a browser. */
  widget: HomeWidget | null;
}
