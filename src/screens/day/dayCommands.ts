import type { DayNumber } from '@/domain/dates';
import type { RecordsAction } from '@/store/actions/action';

/** The ways to leave Day detail. Each also saves a note that the user has typed. */
export interface DayCommands {
  openScreen(navigate: () => void): Promise<void>;
  /** Saves `action` with the toast `message`, and returns to Calendar. */
  saveChange(action: RecordsAction, message: string): Promise<void>;
}

export interface DaySectionProps {
  day: DayNumber;
  commands: DayCommands;
}
