import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackScreen} from '../../components/layout/StackScreen';
import {PAGE_MARGIN} from '../../constants/theme';
import {
  buildShareCardContent,
  SHARE_CARD_SIZE,
} from '../../domain/diary/shareCard';
import {useAction} from '../../hooks/app/useAction';
import {useGateways} from '../../hooks/app/useAppDependencies';
import {useTastingDimensions} from '../../hooks/diary/useTastingDimensions';
import {useRecord} from '../../hooks/records/useRecords';
import type {Tasting} from '../../models/tasting';
import type {ScreenProps} from '../../navigation/routes';
import {MissingTastingScreen} from './components/MissingTastingScreen';
import {ShareCard} from './components/ShareCard';

const FILE_NAME = 'anilla-tasting.png';
const OFFSCREEN_LEFT = -10_000;

function ShareCardPreview({tasting}: {tasting: Tasting}): ReactNode {
  const {t} = useTranslation('diary', {keyPrefix: 'shareCard'});
  const {share} = useGateways();
  const {width: windowWidth, scale: pixelRatio} = useWindowDimensions();
  const viewRef = useRef<View>(null);
  const content = buildShareCardContent(tasting);
  const dimensions = useTastingDimensions(tasting);
  const shareAction = useAction(() =>
    share.shareViewImage({fileName: FILE_NAME, viewRef, ...SHARE_CARD_SIZE}),
  );

  return (
    <StackScreen
      title={t('title')}
      footer={
        <Button
          icon="share"
          label={t('share')}
          onPress={shareAction.run}
          isBusy={shareAction.isRunning}
        />
      }>
      <ScrollContent>
        <View className="grow items-center justify-center gap-3">
          <View className="border border-border">
            <ShareCard
              content={content}
              dimensions={dimensions}
              width={windowWidth - 2 * PAGE_MARGIN}
            />
          </View>
          <AppText variant="caption" className="text-center">
            {t('privacy')}
          </AppText>
        </View>
      </ScrollContent>
      {/* This copy is captured. It has the image's pixel size, so a small screen does not blur it. */}
      <View aria-hidden className="absolute" style={{left: OFFSCREEN_LEFT}}>
        <View ref={viewRef} collapsable={false}>
          <ShareCard
            content={content}
            dimensions={dimensions}
            width={SHARE_CARD_SIZE.widthPx / pixelRatio}
          />
        </View>
      </View>
    </StackScreen>
  );
}

export function ShareCardScreen({route}: ScreenProps<'ShareCard'>): ReactNode {
  const tasting = useRecord('tastings', route.params.tastingId);
  return tasting ? (
    <ShareCardPreview tasting={tasting} />
  ) : (
    <MissingTastingScreen />
  );
}
