export { currentUserQuery } from './api';
export { SessionContext, useSessionManager, useSessionState } from './sessionContext';
export { SessionManager } from './SessionManager';
export { useCurrentUser } from './useCurrentUser';
export { useHomePosition } from './useHomePosition';
export { accountWrites, updateCurrentUserWrite } from './writes';
export { LevelField } from './components/LevelField';
export { displayNameSchema, levelSchema } from './fieldSchemas';
export { VerifyEmailNotice } from './components/VerifyEmailNotice';
