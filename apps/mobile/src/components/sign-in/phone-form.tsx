import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toApiError } from '@/api/common/api-error';
import { FormField } from '@/components/common/form-fields';
import { Button } from '@/components/ui/button';
import { openMask } from '@/lib/typed-input';
import { phoneForm } from '@/lib/typed-input-forms';
import { useSessionStore } from '@/stores/session/store';

interface PhoneFormProps {
  phone: string;
  onCodeExpected: (phone: string) => void;
}

export function PhoneForm({ phone, onCodeExpected }: PhoneFormProps): ReactNode {
  const { t } = useTranslation();
  const requestCode = useSessionStore((state) => state.requestCode);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(phoneForm),
    defaultValues: { phone },
  });
  // A number that must wait for another code has had one, which may still be good.
  const [waitingNumber, setWaitingNumber] = useState<string>();

  const submit = handleSubmit(async (values) => {
    try {
      await requestCode(values.phone);
      onCodeExpected(values.phone);
    } catch (thrown) {
      const { message, retryAfterS } = toApiError(thrown);
      setError('phone', { message });
      setWaitingNumber(retryAfterS ? values.phone : undefined);
    }
  });

  return (
    <View className="gap-4">
      <FormField
        control={control}
        name="phone"
        label={t('signIn.phone')}
        hint={t('signIn.phoneHint')}
        mask={openMask}
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={() => submit()}
      />
      <Button label={t('signIn.sendCode')} busy={formState.isSubmitting} onPress={() => submit()} />
      {waitingNumber ? (
        <Button kind="link" label={t('signIn.haveCode')} onPress={() => onCodeExpected(waitingNumber)} />
      ) : null}
    </View>
  );
}
