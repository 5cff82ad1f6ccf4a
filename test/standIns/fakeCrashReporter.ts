import type { CrashReporter } from '@/services/crashReports/crashReporter';

export function createFakeCrashReporter(): CrashReporter & { errors: unknown[] } {
  const errors: unknown[] = [];
  return { errors, captureException: (error) => void errors.push(error) };
}
