import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Checkbox } from '@/components/ui/toggles';

export function ConsentCard(props: { value: boolean; onChange: (value: boolean) => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="gap-2 pt-3">
      <Checkbox label={t('profile.consent')} {...props} />

      <Text variant="secondary">{t('profile.terms.location')}</Text>
      <Text variant="secondary">{t('profile.terms.data')}</Text>
    </Card>
  );
}
