import type { IconName } from '@/components/ui';

/** A row of the catalog. docs/gear.md says where its figures come from. */
export interface GearTypeDefinition {
  name: string;
  icon: IconName;
  /** The typical weight of one. */
  weightG: number;
  /** How many a climber typically owns. Defaults to 1. */
  quantity?: number;
  /** One serves the whole party. */
  isTeam?: boolean;
  isConsumable?: boolean;
  /** It can be on the body or in hand. All clothing is, without this flag. */
  isWearable?: boolean;
  /** A life can depend on its strength, so it is inspected every year. */
  isLoadBearing?: boolean;
  /**
   * Comma-separated English, German, French, Italian and Spanish names, in lower case without
   * accents. A leading hyphen also matches the end of a compound: `-helm` matches "Kletterhelm".
   */
  terms: string;
}
