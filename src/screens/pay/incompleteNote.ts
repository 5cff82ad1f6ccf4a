import type { Paycheck } from '@/domain/pay/paycheck';

/** Marks `text` if a total of `checks` holds an incomplete estimate that no stub replaces. */
export function appendIncompleteNote(text: string, checks: readonly Paycheck[]): string {
  return checks.some((check) => check.isIncomplete && !check.stub) ? `${text} · incomplete` : text;
}
