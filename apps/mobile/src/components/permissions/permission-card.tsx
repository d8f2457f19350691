import { type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { FieldError } from '@/components/ui/field';
import { type Glyph, Icon } from '@/components/ui/icon';
import { Heading, Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { type Tone } from '@/lib/theme';

interface PermissionCardProps {
  icon: Glyph;
  title: string;
  detail: string;
  state: string;
  tone: Tone;
  action?: { label: string; run: () => Promise<unknown>; isFirstAsk?: boolean };
}

export function PermissionCard({ icon, title, detail, state, tone, action }: PermissionCardProps): ReactNode {
  const request = useAction(async () => action?.run());
  return (
    <Card role="group" aria-label={title}>
      <View className="flex-row flex-wrap items-center gap-2">
        <Icon as={icon} color="ink" />
        <Heading variant="strong" className="grow">
          {title}
        </Heading>
        <Chip label={state} tone={tone} />
      </View>
      <Text variant="secondary">{detail}</Text>
      <FieldError message={request.error} />
      {action ? (
        <Button
          kind={action.isFirstAsk ? 'primary' : 'outline'}
          label={action.label}
          busy={request.busy}
          onPress={() => request.run()}
        />
      ) : null}
    </Card>
  );
}
