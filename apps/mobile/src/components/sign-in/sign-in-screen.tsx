import appIcon from '@assets/splash-icon.png';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/common/banner';
import { OfflineBanner } from '@/components/common/offline-banner';
import { Body } from '@/components/common/screen';
import { Heading, Text } from '@/components/ui/text';
import { useSessionStore } from '@/stores/session/store';

import { CodeForm } from './code-form';
import { PhoneForm } from './phone-form';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const endedBecause = useSessionStore((state) => state.endedBecause);
  const [phone, setPhone] = useState('');
  const [awaitsCode, setAwaitsCode] = useState(false);

  return (
    <View className="flex-1 bg-page" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <OfflineBanner />
      <Body>
        <View className="grow justify-center gap-8 py-4">
          <View className="items-center gap-2">
            <Image source={appIcon} aria-hidden style={{ width: 72, height: 72, marginBottom: 12 }} />
            <Heading variant="title" className="text-center">
              {t('signIn.title')}
            </Heading>
            <Text color="muted" className="text-center">
              {awaitsCode ? t('signIn.codeSent', { phone }) : t('signIn.welcome')}
            </Text>
          </View>
          {endedBecause && !awaitsCode ? <Banner tone="warning" title={t(`signIn.ended.${endedBecause}`)} /> : null}
          {awaitsCode ? (
            <CodeForm phone={phone} onChangeNumber={() => setAwaitsCode(false)} />
          ) : (
            <PhoneForm
              phone={phone}
              onCodeExpected={(sentTo) => {
                setPhone(sentTo);
                setAwaitsCode(true);
              }}
            />
          )}
        </View>
      </Body>
    </View>
  );
}
