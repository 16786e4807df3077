import type { ComponentProps, ReactElement } from 'react';

import { SummitArtwork } from '@/components/shared';

import { getConditions } from '../conditions';
import type { Outing } from '../types';

interface OutingArtworkProps extends Pick<
  ComponentProps<typeof SummitArtwork>,
  'hasScrim' | 'size' | 'radius'
> {
  outing: Outing;
}

/** The summit's picture, under snow when the outing's conditions have it. */
export function OutingArtwork({ outing, ...props }: OutingArtworkProps): ReactElement {
  const { id, difficulty, altitudeM } = outing.summit;
  return (
    <SummitArtwork
      id={id}
      difficulty={difficulty}
      altitudeM={altitudeM}
      hasSnow={getConditions(outing).hasSnow}
      {...props}
    />
  );
}
