export function useTeamGearSync(): void {}
