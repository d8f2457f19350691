import { SIGN_IN_CODE_LENGTH } from '@cpr-alert/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toApiError } from '@/api/common/api-error';
import { Banner, ErrorBanner } from '@/components/common/banner';
import { FormField } from '@/components/common/form-fields';
import { Button } from '@/components/ui/button';
import { CircleCheck, Clock } from '@/components/ui/icons';
import { useAction } from '@/hooks/use-action';
import { useSecondsLeft } from '@/hooks/use-seconds-left';
import { codeForm } from '@/lib/typed-input-forms';
import { useSessionStore } from '@/stores/session/store';

const CODE_MASK = Array.from({ length: SIGN_IN_CODE_LENGTH }, () => /\d/);

export function CodeForm({ phone, onChangeNumber }: { phone: string; onChangeNumber: () => void }): ReactNode {
  const { t } = useTranslation();
  const { requestCode, verifyCode } = useSessionStore.getState();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(codeForm),
    defaultValues: { code: '' },
  });
  const [waitS, startWait] = useSecondsLeft();
  const [isResent, setIsResent] = useState(false);

  const submit = handleSubmit(async ({ code }) => {
    try {
      await verifyCode(phone, code);
    } catch (thrown) {
      const { message, retryAfterS } = toApiError(thrown);
      if (retryAfterS) startWait(retryAfterS);
      else setError('code', { message });
    }
  });
  const resend = useAction(async () => {
    setIsResent(false);
    await requestCode(phone);
    setIsResent(true);
  });

  return (
    <View className="gap-4">
      <FormField
        control={control}
        name="code"
        label={t('signIn.code')}
        mask={CODE_MASK}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={{ fontSize: 22, letterSpacing: 6, textAlign: 'center' }}
        onSubmitEditing={() => submit()}
      />
      {waitS > 0 ? <Banner tone="warning" icon={Clock} title={t('signIn.locked')} /> : null}
      <Button
        label={waitS > 0 ? t('signIn.wait', { seconds: waitS }) : t('signIn.submit')}
        busy={formState.isSubmitting}
        disabled={waitS > 0}
        onPress={() => submit()}
      />
      <ErrorBanner message={resend.error} />
      {isResent ? <Banner tone="success" icon={CircleCheck} title={t('signIn.resent')} /> : null}
      <View>
        <Button kind="link" label={t('signIn.resend')} busy={resend.busy} onPress={() => resend.run()} />
        <Button kind="link" label={t('signIn.changeNumber')} onPress={onChangeNumber} />
      </View>
    </View>
  );
}
