import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Notice } from '@/components/ui';
import { useCurrentUser } from '@/features/account';

import type { Conditions } from '../conditions';
import { getLevelNoticeTitle } from '../grades';

interface LevelNoticeProps {
  difficulty: Schemas['Difficulty'] | null;
  conditions: Conditions;
  hasGuide?: boolean;
}

/** Warns when the grade or the conditions are above the user's level. */
export function LevelNotice({
  difficulty,
  conditions,
  hasGuide = false,
}: LevelNoticeProps): ReactElement | null {
  const { level } = useCurrentUser();
  const title = getLevelNoticeTitle(level, difficulty, conditions);
  if (!title) return null;
  const advice = hasGuide
    ? 'Tell your guide what you have climbed.'
    : 'Consider a guide or an experienced partner.';
  return <Notice tone="warning" title={title} message={`Your profile says ${level}. ${advice}`} />;
}
