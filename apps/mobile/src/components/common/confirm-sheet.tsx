import { type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';

import { ErrorBanner } from './banner';

interface ConfirmSheetProps {
  title: string;
  detail: string;
  confirmLabel: string;
  keepLabel: string;
  onConfirm: () => unknown;
  onClose: () => void;
}

/** Asks before something that cannot be undone. If that fails, the sheet stays open and says why. */
export function ConfirmSheet({
  title,
  detail,
  confirmLabel,
  keepLabel,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  const confirm = useAction(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <Text className="pb-2">{detail}</Text>
      <ErrorBanner message={confirm.error} />
      <Button kind="danger" label={confirmLabel} busy={confirm.busy} onPress={() => confirm.run()} />
      <Button kind="outline" label={keepLabel} onPress={onClose} />
    </Sheet>
  );
}
