import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { LocateFixed } from '@/components/ui/icons';

import { MapCanvas } from './map-canvas';
import { type MapCanvasProps } from './map-drawing';

interface MapFrameProps extends MapCanvasProps {
  label: string;
  className: string;
  /** For a map in a page that scrolls, where it would catch the finger. */
  isStill?: boolean;
}

/** A map with its recentre button. All that it shows is also on the screen in words. */
export function MapFrame({ label, className, isStill = false, ...canvas }: MapFrameProps): ReactNode {
  const { t } = useTranslation();
  const [recentred, setRecentred] = useState(0);
  return (
    <View className={`overflow-hidden bg-inset ${className}`}>
      <View
        accessible
        role="img"
        aria-label={label}
        className="flex-1"
        style={{ pointerEvents: isStill ? 'none' : 'auto' }}
      >
        <MapCanvas key={recentred} {...canvas} />
      </View>
      {isStill ? null : (
        <IconButton
          label={t('map.recentre')}
          icon={LocateFixed}
          color="info"
          onPress={() => setRecentred(recentred + 1)}
          className="absolute right-2 top-2 border border-line bg-card"
        />
      )}
    </View>
  );
}
