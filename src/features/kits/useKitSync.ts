export function useKitSync(): void {}
