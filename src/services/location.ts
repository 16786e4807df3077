export interface Position {
  lat: number;
  lng: number;
  /** The radius of uncertainty, or null if the device reports none. */
  accuracyM: number | null;
  /** When the position was measured, in milliseconds since the epoch. */
  timestamp: number;
  /** True if the user granted only approximate location access. */
  isApproximate: boolean;
}

export type PositionResult =
  ({ status: 'granted' } & Position) | { status: 'denied' } | { status: 'unavailable' };

export interface Location {
  /** Reports whether access is already granted. Never prompts. */
  hasPermission(): Promise<boolean>;
  /**
   * Prompts for permission if needed, then reads the position. Without a new fix it returns the
   * last known one, of any age. Never rejects.
   */
  requestPosition(): Promise<PositionResult>;
}
