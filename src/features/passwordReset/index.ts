export { confirmPasswordReset, requestResetCode } from './api';
