export function useChecklistSync(): void {}
