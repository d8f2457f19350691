import { type Profile } from '@cpr-alert/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/common/banner';
import { DateField, FormField } from '@/components/common/form-fields';
import { useLeaveGuard } from '@/components/common/leave-guard';
import { Body, Footer, goBack } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { toTypedDate } from '@/lib/typed-input';
import { profileForm } from '@/lib/typed-input-forms';
import { currentMoment } from '@/stores/availability/store';
import { useProfileStore } from '@/stores/profile/store';
import { useSessionStore } from '@/stores/session/store';

import { ConsentCard } from './consent-card';

const resolver = zodResolver(profileForm(() => currentMoment().date));

/** Registers, or edits the profile that is `saved`. */
export function ProfileForm({ saved }: { saved?: Profile }): ReactNode {
  const { t } = useTranslation();
  const saveProfile = useProfileStore((state) => state.save);
  const signOut = useSessionStore((state) => state.signOut);
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver,
    defaultValues: {
      firstName: saved?.firstName ?? '',
      lastName: saved?.lastName ?? '',
      birthDate: toTypedDate(saved?.birthDate),
      cprCertDate: toTypedDate(saved?.cprCertDate),
      consent: saved !== undefined,
    },
  });
  const guard = useLeaveGuard(formState.isDirty && saved !== undefined);
  const save = useAction(
    handleSubmit(async (values) => {
      await saveProfile({ ...values, consent: true });
      if (saved) guard.leave(() => goBack('/home/more'));
    })
  );

  return (
    <>
      <Body>
        {saved ? <Text color="muted">{t('profile.signedInAs', { phone: saved.phone })}</Text> : null}
        <FormField
          control={control}
          name="firstName"
          label={t('profile.firstName')}
          autoComplete="given-name"
          autoCapitalize="words"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('lastName')}
        />
        <FormField
          control={control}
          name="lastName"
          label={t('profile.lastName')}
          autoComplete="family-name"
          autoCapitalize="words"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('birthDate')}
        />
        <DateField
          control={control}
          name="birthDate"
          label={t('profile.birthDate')}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('cprCertDate')}
        />
        <DateField
          control={control}
          name="cprCertDate"
          label={t('profile.cprCertDate')}
          hint={t('profile.cprCertHint')}
        />
        {saved ? null : (
          <>
            <Controller
              control={control}
              name="consent"
              render={({ field }) => <ConsentCard value={field.value} onChange={field.onChange} />}
            />
            <Button kind="link" label={t('signIn.changeNumber')} onPress={() => signOut()} />
          </>
        )}
      </Body>
      <Footer>
        <ErrorBanner message={save.error ?? formState.errors.consent?.message} />
        <Button label={t(saved ? 'common.save' : 'common.continue')} busy={save.busy} onPress={() => save.run()} />
      </Footer>
      {guard.question}
    </>
  );
}
