export { useCheckInReminders } from './checkInReminders';
export { HomeContactRow } from './components/HomeContactRow';
export { OutingAlarmCard } from './components/OutingAlarmCard';
export { useAlarm } from './useAlarm';
