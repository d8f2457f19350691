import { type Address } from '@cpr-alert/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/common/banner';
import { Loaded } from '@/components/common/cached';
import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { FormField } from '@/components/common/form-fields';
import { useLeaveGuard } from '@/components/common/leave-guard';
import { Body, Footer, goBack, Screen } from '@/components/common/screen';
import { type SetupProps } from '@/components/setup/setup-progress';
import { Button } from '@/components/ui/button';
import { Trash2 } from '@/components/ui/icons';
import { useAction } from '@/hooks/use-action';
import { openMask } from '@/lib/typed-input';
import { addressForm } from '@/lib/typed-input-forms';
import { useAddressesStore } from '@/stores/addresses/store';

const BLANK = { label: '', street: '', postcode: '', city: '' };

function AddressForm({ saved, onDone }: { saved?: Address; onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const { add, update, remove } = useAddressesStore.getState();
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(addressForm),
    defaultValues: saved ?? BLANK,
  });
  const guard = useLeaveGuard(formState.isDirty);
  const [deleting, setDeleting] = useState<Address>();
  const save = useAction(
    handleSubmit(async (input) => {
      await (saved ? update(saved.id, input) : add(input));
      guard.leave(onDone);
    })
  );

  return (
    <>
      <Body>
        <FormField
          control={control}
          name="label"
          label={t('addresses.label')}
          placeholder={t('addresses.labelExample')}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('street')}
        />
        <FormField
          control={control}
          name="street"
          label={t('addresses.street')}
          autoComplete="street-address"
          autoCapitalize="words"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('postcode')}
        />
        <FormField
          control={control}
          name="postcode"
          label={t('addresses.postcode')}
          mask={openMask}
          autoComplete="postal-code"
          autoCapitalize="characters"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('city')}
        />
        <FormField
          control={control}
          name="city"
          label={t('addresses.city')}
          autoCapitalize="words"
          enterKeyHint="done"
          onSubmitEditing={() => save.run()}
        />
        {saved ? (
          <Button kind="dangerLink" icon={Trash2} label={t('addresses.delete')} onPress={() => setDeleting(saved)} />
        ) : null}
      </Body>
      <Footer>
        <ErrorBanner message={save.error} />
        <Button label={t('common.save')} busy={save.busy} onPress={() => save.run()} />
      </Footer>
      {deleting ? (
        <ConfirmSheet
          title={t('addresses.deleteTitle', { label: deleting.label })}
          detail={t('addresses.deleteDetail')}
          confirmLabel={t('common.delete')}
          keepLabel={t('addresses.keep')}
          onConfirm={async () => {
            await remove(deleting.id);
            guard.leave(onDone);
          }}
          onClose={() => setDeleting(undefined)}
        />
      ) : null}
      {guard.question}
    </>
  );
}

export function AddressScreen({ inSetup = false }: SetupProps): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const addresses = useAddressesStore();
  const parent = inSetup ? '/setup/addresses' : '/more/addresses';
  return (
    <Screen title={t(id ? 'addresses.edit' : 'addresses.new')} parent={parent}>
      <Loaded from={addresses}>
        {(list) => <AddressForm saved={list.find((address) => address.id === id)} onDone={() => goBack(parent)} />}
      </Loaded>
    </Screen>
  );
}
