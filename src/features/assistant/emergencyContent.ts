import { Linking } from 'react-native';

import { showToast } from '@/components/ui';

interface RescueNumber {
  region: string;
  number: string;
  note?: string;
}

export const RESCUE_NUMBERS: readonly RescueNumber[] = [
  { region: 'Europe', number: '112', note: 'Also works on many networks elsewhere' },
  { region: 'Switzerland', number: '1414', note: 'Rega air rescue' },
  { region: 'Valais, Switzerland', number: '144' },
  { region: 'Austria', number: '140', note: 'In Vorarlberg, 144' },
  { region: 'Poland', number: '985' },
  { region: 'Slovakia', number: '18300' },
  { region: 'United Kingdom', number: '999', note: 'Ask for Police, then Mountain Rescue' },
  { region: 'USA, Canada and Mexico', number: '911' },
  { region: 'Argentina and Ecuador', number: '911' },
  { region: 'Chile', number: '136' },
  { region: 'Peru', number: '105' },
  { region: 'New Zealand', number: '111' },
  { region: 'Australia', number: '000' },
  { region: 'Japan', number: '110' },
  { region: 'Nepal', number: '100', note: 'For a helicopter, call your agency or insurer' },
];

export const RESCUE_CALL_POINTS = [
  'Where you are: coordinates, altitude and route',
  'What happened, and when',
  'How many people, and their injuries',
  'The weather: wind and visibility',
  'Your name and number. Then keep the line free',
];

export async function dialNumber(number: string): Promise<void> {
  try {
    await Linking.openURL(`tel:${number}`);
  } catch {
    showToast({ message: `This device can’t make calls. Dial ${number} on a phone.` });
  }
}
