import type { ReactElement } from 'react';

import { IconTile, type IconName } from '@/components/ui';

import { findGearType } from '../catalog/gearTypes';
import type { GearCategory } from '../types';

const CATEGORY_ICONS: Record<GearCategory, IconName> = {
  protection: 'carabiner',
  rope: 'rope',
  clothing: 'shirt-outline',
  camping: 'tent',
  navigation: 'compass-outline',
  other: 'cube-outline',
};

interface GearIconProps {
  gearType: string | null;
  category: GearCategory;
  size?: number;
}

/** The icon of an item's type, or else of its category, on the category's color. */
export function GearIcon({ gearType, category, size }: GearIconProps): ReactElement {
  const icon = findGearType(gearType)?.icon ?? CATEGORY_ICONS[category];
  return <IconTile icon={icon} category={category} size={size} />;
}
