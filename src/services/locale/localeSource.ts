import type { Locale } from '@/domain/locale';

export interface LocaleSource {
  getLocale(): Locale;
}
