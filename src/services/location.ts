export type PositionResult =
  | { status: 'granted'; lat: number; lng: number }
  | { status: 'denied' }
  | { status: 'unavailable' };

export interface Location {
  /** Reports whether access is already granted. Never prompts. */
  hasPermission(): Promise<boolean>;
  /** Prompts for permission if needed, then reads the position. Never rejects. */
  requestPosition(): Promise<PositionResult>;
}
