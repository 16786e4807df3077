export { AccountButton } from './components/AccountButton';
export { useUnreadActivityCount } from './useActivity';
