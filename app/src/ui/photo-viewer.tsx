import type { ImageSource } from 'expo-image';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { Overlay } from './overlay';
import { Pager } from './pager';
import { Photo } from './photo';
import { Text } from './text';
import { useTheme } from './theme';

interface PhotoViewerProps {
  sources: ImageSource[];
  startAt?: number;
  onClose: () => void;
}

/** Covers the screen for as long as it is rendered. */
export function PhotoViewer({ sources, startAt = 0, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [index, setIndex] = useState(startAt);
  const labelOf = (at: number) => t('ui.photoPosition', { position: at + 1, total: sources.length });
  return (
    <Overlay visible title={labelOf(index)} onClose={onClose}>
      <SafeAreaView style={{ flex: 1, backgroundColor: colors.ground }}>
        <Row padding="xs" justify="flex-end">
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </Row>
        <Pager index={index} onChange={setIndex}>
          {sources.map((source, at) => (
            <ScrollView key={at} maximumZoomScale={4} contentContainerStyle={{ flex: 1 }}>
              <Photo whole source={source} label={labelOf(at)} />
            </ScrollView>
          ))}
        </Pager>
        {sources.length > 1 && (
          <Row padding="lg" justify="space-between">
            <IconButton
              variant="soft"
              icon={ChevronLeft}
              label={t('ui.previousPhoto')}
              disabled={index === 0}
              onPress={() => setIndex(index - 1)}
            />
            <Text variant="strong" align="center">
              {labelOf(index)}
            </Text>
            <IconButton
              variant="soft"
              icon={ChevronRight}
              label={t('ui.nextPhoto')}
              disabled={index === sources.length - 1}
              onPress={() => setIndex(index + 1)}
            />
          </Row>
        )}
      </SafeAreaView>
    </Overlay>
  );
}
