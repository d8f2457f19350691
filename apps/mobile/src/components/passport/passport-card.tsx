import { certificateValidThrough, type Profile } from '@cpr-alert/core';
import { useFocusEffect } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ShieldCheck, TriangleAlert, User } from '@/components/ui/icons';
import { Heading, Text } from '@/components/ui/text';
import { formatCalendarDate } from '@/lib/format';
import { currentMoment } from '@/stores/availability/store';
import { usePassportStore } from '@/stores/passport/store';
import { usePhotoStore } from '@/stores/photo/store';

function Portrait(): ReactNode {
  const { t } = useTranslation();
  const uri = usePhotoStore((state) => state.data?.uri);
  return (
    <View className="h-24 w-20 items-center justify-center overflow-hidden rounded-lg bg-inset">
      {uri ? (
        <Image source={{ uri }} accessible aria-label={t('passport.photo')} style={{ width: '100%', height: '100%' }} />
      ) : (
        <Icon as={User} size={40} />
      )}
    </View>
  );
}

function Proof({ volunteerCode }: { volunteerCode: string }): ReactNode {
  const { t } = useTranslation();
  const { qrUrl, keepFresh } = usePassportStore();
  useFocusEffect(keepFresh);
  return (
    <View className="min-h-56 grow items-center justify-center gap-3 border-t border-line p-4">
      {qrUrl ? (
        <View accessible role="img" aria-label={t('passport.qr')} className="rounded-lg bg-white p-3">
          <QRCode value={qrUrl} size={168} />
        </View>
      ) : null}
      <View accessible className="items-center">
        <Text variant="meta">{t('passport.id')}</Text>
        <Text variant={qrUrl ? 'subtitle' : 'title'} className="text-center tracking-wider">
          {volunteerCode}
        </Text>
      </View>
      <Text variant="meta" className="text-center">
        {t(qrUrl ? 'passport.scan' : 'passport.static')}
      </Text>
    </View>
  );
}

export function PassportCard({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const { firstName, lastName, cprCertDate, volunteerCode } = profile;
  if (cprCertDate === null) return null;
  const validThrough = certificateValidThrough(cprCertDate);
  const isValid = validThrough >= currentMoment().date;

  return (
    <Card className="grow gap-0 p-0">
      <View className={`flex-row items-center gap-2 px-4 py-3 ${isValid ? 'bg-go' : 'bg-alarm'}`}>
        <Icon as={isValid ? ShieldCheck : TriangleAlert} color="white" />
        <Text variant="strong" color="white" className="flex-1">
          {t('passport.role')}
        </Text>
        <Text variant="strong" color="white">
          {t(isValid ? 'passport.valid' : 'passport.expired')}
        </Text>
      </View>
      <View className="flex-row items-center gap-4 p-4">
        <Portrait />
        <View className="flex-1 gap-1">
          <Heading variant="subtitle">{`${firstName} ${lastName}`}</Heading>
          <Text variant="secondary">{t('passport.certified', { date: formatCalendarDate(cprCertDate) })}</Text>
          <Text variant="secondary" color={isValid ? 'muted' : 'error'}>
            {t(isValid ? 'passport.validThrough' : 'passport.expiredAfter', { date: formatCalendarDate(validThrough) })}
          </Text>
        </View>
      </View>
      <Proof volunteerCode={volunteerCode} />
    </Card>
  );
}
