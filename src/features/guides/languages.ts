import type { Schemas } from '@/api/types';

export const LANGUAGE_LABELS: Record<Schemas['Language'], string> = {
  en: 'English',
  de: 'German',
  fr: 'French',
  it: 'Italian',
  es: 'Spanish',
  pt: 'Portuguese',
  nl: 'Dutch',
  no: 'Norwegian',
  sv: 'Swedish',
  pl: 'Polish',
  cs: 'Czech',
  sl: 'Slovene',
  ru: 'Russian',
  ja: 'Japanese',
  zh: 'Chinese',
  ko: 'Korean',
  hi: 'Hindi',
  ne: 'Nepali',
};
