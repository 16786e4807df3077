export { useUnreadActivityCount } from './useActivity';
