import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Notice } from '@/components/ui';
import { useCurrentUser } from '@/features/account';

import type { Conditions } from '../conditions';
import { getLevelNoticeTitle } from '../grades';

interface LevelNoticeProps {
  difficulty: Schemas['Difficulty'] | null;
  conditions: Conditions;
}

/** Warns when the grade or the conditions are above the user's level. */
export function LevelNotice({ difficulty, conditions }: LevelNoticeProps): ReactElement | null {
  const { level } = useCurrentUser();
  const title = getLevelNoticeTitle(level, difficulty, conditions);
  if (!title) return null;
  return (
    <Notice
      tone="warning"
      title={title}
      message={`Your profile says ${level}. Consider a guide or an experienced partner.`}
    />
  );
}
