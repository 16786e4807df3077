export { ReminderPrompt } from './components/ReminderPrompt';
export { ReminderSettingsRows } from './components/ReminderSettingsRows';
export { useConfirmItemSave } from './useConfirmItemSave';
export { useReminderSettings } from './useReminderSettings';
