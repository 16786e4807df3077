/** The environment for Expo CLI, which otherwise needs Expo's servers to start. */
export const expoEnvironment = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
