import {DrawerActions, useNavigation} from '@react-navigation/native';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CARD_GAP, PAGE_MARGIN, TAB_BAR_HEIGHT} from '../../constants/theme';
import {useBottomMargin} from '../../hooks/app/useBottomMargin';
import {ContentInsetsContext} from '../../hooks/app/useContentInsets';
import {AppText} from '../AppText';
import {BandLogo} from '../drawings/BandLogo';
import {IconButton} from '../IconButton';
import {EdgeFade} from './EdgeFade';
import {ScreenStatusBar} from './ScreenStatusBar';

const CONTENT_PADDING = 16;
const TAB_BAR_FADE_HEIGHT = 40;

interface TabScreenProps {
  /** Without a title, the header shows the logo. */
  title?: string;
  /** Buttons before the menu button. */
  actions?: ReactNode;
  /** The main action. It stays above the tab bar. */
  footer?: ReactNode;
  children: ReactNode;
}

export function TabScreen({
  title,
  actions,
  footer,
  children,
}: TabScreenProps): ReactNode {
  const {t} = useTranslation('navigation');
  const navigation = useNavigation();
  const {top} = useSafeAreaInsets();
  const bottomMargin = useBottomMargin();
  // How far the content scrolls behind the tab bar.
  const tabBarOverlap = footer ? 0 : TAB_BAR_HEIGHT / 4;
  const fadeHeight = footer ? CARD_GAP : TAB_BAR_FADE_HEIGHT;
  const contentInsets = useMemo(
    () => ({
      paddingTop: CONTENT_PADDING,
      paddingBottom: fadeHeight,
      paddingHorizontal: PAGE_MARGIN,
    }),
    [fadeHeight],
  );

  return (
    <View
      className="flex-1 bg-background"
      style={{paddingBottom: bottomMargin + TAB_BAR_HEIGHT - tabBarOverlap}}>
      <ScreenStatusBar />
      <View
        className="flex-row items-center gap-2 rounded-b-sheet bg-surface px-5 pb-3.5"
        style={{paddingTop: top + 10}}>
        <View className="flex-1">
          {title ? (
            <AppText variant="title" role="heading" numberOfLines={1}>
              {title}
            </AppText>
          ) : (
            <BandLogo width={80} />
          )}
        </View>
        {actions}
        <IconButton
          icon="menu"
          variant="tonal"
          label={t('menu.open')}
          onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
        />
      </View>
      <View className="flex-1">
        <ContentInsetsContext value={contentInsets}>
          {children}
        </ContentInsetsContext>
        <EdgeFade edge="bottom" height={fadeHeight} />
      </View>
      {footer && <View className="px-5 pb-2.5">{footer}</View>}
    </View>
  );
}
