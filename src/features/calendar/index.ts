export { useCalendarAction } from './useCalendarAction';
