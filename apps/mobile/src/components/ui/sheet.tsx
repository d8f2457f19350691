import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './button';
import { X } from './icons';
import { Heading } from './text';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Open for as long as it is rendered. It holds no text fields: forms get a whole screen. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View className="flex-1 items-center justify-end bg-black/50" style={{ paddingTop: insets.top + 24 }}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
        <View className="w-full max-w-[480px] shrink rounded-t-3xl bg-card" style={{ paddingBottom: insets.bottom }}>
          <View className="flex-row items-start gap-2 pl-4 pr-2 pt-3">
            <Heading className="flex-1 py-3" numberOfLines={4}>
              {title}
            </Heading>
            <IconButton label={t('common.close')} icon={X} color="muted" onPress={onClose} />
          </View>
          <ScrollView contentContainerClassName="gap-3 px-4 pb-4">{children}</ScrollView>
        </View>
      </View>
    </Modal>
  );
}
