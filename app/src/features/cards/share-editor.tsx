import { useAtomValue, useSetAtom } from 'jotai/react';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewInstance } from 'react-native';

import type { BackgroundId } from '../../domain/appearance/appearance';
import { IMAGE_FORMATS, IMAGE_SIZES } from '../../domain/cards/card-settings';
import { cardSettingsAtom, updateCardSettingsAtom } from '../../state/cards/card-settings';
import { formatSharedText, type CardDescription } from '../../state/cards/describe-card';
import { describeImages } from '../../state/cards/describe-images';
import { copyTextAtom, shareTextAtom, shareViewImageAtom } from '../../state/core/sharing';
import { useLocale } from '../../state/settings/locale';
import { Button } from '../../ui/controls/button';
import { Chip } from '../../ui/controls/chip';
import { IconButton } from '../../ui/controls/icon-button';
import { PeriodSwitcher } from '../../ui/controls/period-switcher';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { ThumbnailOption } from '../../ui/controls/thumbnail-option';
import { useContentWidth } from '../../ui/screen/content-width';
import { Screen, ScreenFooter, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { SCREEN_MARGIN } from '../../ui/tokens/layout';
import { BackgroundOptions } from './background-options';
import { CardImage } from './card-image';
import { useFeedImageUrl } from './use-feed-image-url';

/** The preview takes the height that the options leave. The screen scrolls only if that is less than this. */
const MIN_PREVIEW_HEIGHT = 140;

export function ShareEditor({
  description,
  imageKey,
}: {
  description: CardDescription;
  imageKey?: string;
}): ReactNode {
  const locale = useLocale();
  const { t, readsArabic } = locale;
  const width = useContentWidth();
  const { backgroundId, imageFormat } = useAtomValue(cardSettingsAtom);
  const updateSettings = useSetAtom(updateCardSettingsAtom);
  const shareViewImage = useSetAtom(shareViewImageAtom);
  const shareText = useSetAtom(shareTextAtom);
  const copyText = useSetAtom(copyTextAtom);
  const feedImageUrl = useFeedImageUrl(imageKey);
  const [usesFeedImage, setUsesFeedImage] = useState(feedImageUrl !== undefined);
  const [showsMeaning, setShowsMeaning] = useState(!readsArabic);
  const [isSharing, setIsSharing] = useState(false);
  const [requestedImageIndex, setRequestedImageIndex] = useState(0);
  const [availableHeight, setAvailableHeight] = useState(MIN_PREVIEW_HEIGHT);
  const imageView = useRef<ViewInstance>(null);

  const size = IMAGE_SIZES[imageFormat];
  const fullWidthHeight = ((width - 2 * SCREEN_MARGIN) * size.height) / size.width;
  const text = formatSharedText(description, showsMeaning);
  const images = describeImages(description, { format: imageFormat, showsMeaning }, locale);
  const imageIndex = Math.min(requestedImageIndex, images.length - 1);
  const imagePosition = { imageNumber: imageIndex + 1, imageCount: images.length };

  const stepImage = (step: number): void =>
    setRequestedImageIndex((imageIndex + step + images.length) % images.length);

  const selectBackground = (id: BackgroundId): void => {
    updateSettings({ backgroundId: id });
    setUsesFeedImage(false);
  };

  const shareImage = async (): Promise<void> => {
    if (imageView.current === null) return;
    setIsSharing(true);
    await shareViewImage(imageView.current, { fileName: 'card', size });
    setIsSharing(false);
    stepImage(1);
  };

  return (
    <Screen>
      <ScreenHeader
        title={t('common.share')}
        actions={
          <IconButton icon={CopyIcon} label={t('cards.copyText')} onPress={() => void copyText(text)} />
        }
      />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <View
          style={styles.previewArea}
          onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
        >
          <View style={styles.preview}>
            <CardImage
              ref={imageView}
              description={images[imageIndex] ?? description}
              isInSeries={images.length > 1}
              showsMeaning={showsMeaning}
              format={imageFormat}
              backgroundId={backgroundId}
              feedImageUrl={usesFeedImage ? feedImageUrl : undefined}
              previewHeight={Math.min(fullWidthHeight, availableHeight)}
            />
          </View>
        </View>
        {images.length > 1 && (
          <PeriodSwitcher
            title={t('cards.imagePosition', imagePosition)}
            previousLabel={t('cards.previousImage')}
            nextLabel={t('cards.nextImage')}
            onStep={stepImage}
          />
        )}
        <View role="radiogroup" aria-label={t('cards.background')} style={styles.strip}>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.stripContent}
          >
            {feedImageUrl !== undefined && (
              <ThumbnailOption
                label={t('cards.feedImage')}
                source={{ uri: feedImageUrl }}
                isSelected={usesFeedImage}
                onSelect={() => setUsesFeedImage(true)}
                style={styles.thumbnail}
              />
            )}
            <BackgroundOptions
              variant="square"
              selectedId={usesFeedImage ? null : backgroundId}
              onSelect={selectBackground}
              optionStyle={styles.thumbnail}
            />
          </ScrollView>
        </View>
        <View style={styles.options}>
          <View style={styles.formats}>
            <SegmentedControl
              label={t('cards.format')}
              options={IMAGE_FORMATS.map((value) => ({ value, label: t(`cards.formats.${value}`) }))}
              value={imageFormat}
              onChange={(format) => updateSettings({ imageFormat: format })}
            />
          </View>
          {description.meaning !== null && (
            <Chip
              role="checkbox"
              icon={showsMeaning ? CheckIcon : PlusIcon}
              label={t('cards.translation')}
              isSelected={showsMeaning}
              onPress={() => setShowsMeaning(!showsMeaning)}
            />
          )}
        </View>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          icon={ExportIcon}
          label={images.length > 1 ? t('cards.shareNumberedImage', imagePosition) : t('common.shareImage')}
          isBusy={isSharing}
          onPress={() => void shareImage()}
        />
        <Button variant="plain" label={t('cards.shareText')} onPress={() => void shareText(text)} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 4 },
  previewArea: { flexGrow: 1, minHeight: MIN_PREVIEW_HEIGHT },
  preview: { position: 'absolute', inset: 0, justifyContent: 'center' },
  strip: { marginHorizontal: -SCREEN_MARGIN },
  stripContent: { paddingHorizontal: SCREEN_MARGIN },
  thumbnail: { width: 68, height: 68 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  formats: { flexGrow: 1, flexBasis: 180 },
});
