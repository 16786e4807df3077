export function useOutingSync(): void {}
