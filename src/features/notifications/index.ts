export { AccountButton } from './components/AccountButton';
export { useUnreadActivityCount } from './useActivity';
export { useDisabledCategories } from './useDisabledCategories';
