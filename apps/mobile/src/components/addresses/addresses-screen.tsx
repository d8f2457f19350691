import { type Address, MAX_ADDRESSES } from '@cpr-alert/core';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/common/banner';
import { LastUpdated, Loaded } from '@/components/common/cached';
import { Body, Footer, HomeBarSpace, Screen } from '@/components/common/screen';
import { SetupProgress, type SetupProps } from '@/components/setup/setup-progress';
import { Button } from '@/components/ui/button';
import { cardClasses } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ChevronRight, MapPin, Plus } from '@/components/ui/icons';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useRefresh } from '@/hooks/use-refresh';
import { useAddressesStore } from '@/stores/addresses/store';

function AddressCard({ address, onPress }: { address: Address; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { label, street, postcode, city, place } = address;
  return (
    <Pressable
      accessibilityHint={t('addresses.edit')}
      onPress={onPress}
      className={cardClasses({ class: 'flex-row items-center' })}
    >
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{label}</Text>
        <Text>{`${street}, ${postcode} ${city}`}</Text>
        <View className="flex-row items-center gap-1 pt-1">
          <Icon as={MapPin} color="success" size={16} />
          <Text variant="secondary" color="success" className="flex-1">
            {t('addresses.found', { place })}
          </Text>
        </View>
      </View>
      <Icon as={ChevronRight} />
    </Pressable>
  );
}

export function AddressesScreen({ inSetup = false }: SetupProps): ReactNode {
  const { t } = useTranslation();
  const addresses = useAddressesStore();
  useRefresh(addresses.refresh);
  const hasAddress = Boolean(addresses.data?.length);
  const openForm = (id?: string): void =>
    router.push({ pathname: inSetup ? '/setup/address' : '/more/address', params: id ? { id } : {} });

  return (
    <Screen
      title={t('addresses.title')}
      {...(inSetup ? { aside: <SetupProgress step="addresses" /> } : { parent: '/home/more' })}
    >
      <Loaded from={addresses}>
        {(list) => (
          <Body>
            <Text>{t('addresses.intro')}</Text>
            <LastUpdated from={addresses} />
            {hasAddress ? null : (
              <Banner tone="warning" title={t('addresses.none')} detail={t('addresses.noneDetail')} />
            )}
            {list.map((address) => (
              <AddressCard key={address.id} address={address} onPress={() => openForm(address.id)} />
            ))}
            {list.length < MAX_ADDRESSES ? (
              <Button
                kind={hasAddress ? 'outline' : 'primary'}
                icon={Plus}
                label={t('addresses.add')}
                onPress={() => openForm()}
              />
            ) : (
              <Text variant="secondary">{t('addresses.full', { limit: MAX_ADDRESSES })}</Text>
            )}
          </Body>
        )}
      </Loaded>
      {inSetup ? (
        <Footer>
          <Button
            kind={hasAddress ? 'primary' : 'outline'}
            label={t(hasAddress ? 'common.continue' : 'addresses.skip')}
            onPress={() => router.push('/setup/availability')}
          />
        </Footer>
      ) : (
        <HomeBarSpace />
      )}
    </Screen>
  );
}
