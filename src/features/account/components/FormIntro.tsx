import type { ReactElement, ReactNode } from 'react';

import { IconTile, Text, type IconName } from '@/components/ui';

interface FormIntroProps {
  icon: IconName;
  title: string;
  /** The text under the title. */
  children: ReactNode;
}

/** The top of a form that requests or takes a mailed code. */
export function FormIntro({ icon, title, children }: FormIntroProps): ReactElement {
  return (
    <>
      <IconTile icon={icon} size={52} />
      <Text variant="heading" role="heading">
        {title}
      </Text>
      <Text color="textSecondary">{children}</Text>
    </>
  );
}
