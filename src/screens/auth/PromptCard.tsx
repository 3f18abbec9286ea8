import type { ReactElement, ReactNode } from 'react';

import { Card } from '../../components/Card';
import type { IconComponent } from '../../components/Icon';
import { IconHeading } from '../../components/IconHeading';
import { Text } from '../../components/Text';

interface PromptCardProps {
  icon: IconComponent;
  heading: string;
  message: string;
  children: ReactNode;
}

/** One question of the sign-in flow, compact enough to stay above the keyboard with its field. */
export function PromptCard({ icon, heading, message, children }: PromptCardProps): ReactElement {
  return (
    <Card className="gap-3">
      <IconHeading icon={icon} title={heading} />
      <Text color="muted">{message}</Text>
      {children}
    </Card>
  );
}
