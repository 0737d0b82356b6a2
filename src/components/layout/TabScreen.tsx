import {DrawerActions, useNavigation} from '@react-navigation/native';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {PAGE_MARGIN, TAB_BAR_HEIGHT} from '../../constants/theme';
import {useBottomMargin} from '../../hooks/app/useBottomMargin';
import {ContentInsetsContext} from '../../hooks/app/useContentInsets';
import {AppText} from '../AppText';
import {BandLogo} from '../drawings/BandLogo';
import {IconButton} from '../IconButton';
import {ScreenStatusBar} from './ScreenStatusBar';

interface TabScreenProps {
  /** Without a title, the header shows the logo. */
  title?: string;
  /** Buttons before the menu button. */
  actions?: ReactNode;
  children: ReactNode;
}

export function TabScreen({
  title,
  actions,
  children,
}: TabScreenProps): ReactNode {
  const {t} = useTranslation('navigation');
  const navigation = useNavigation();
  const {top} = useSafeAreaInsets();
  const bottomMargin = useBottomMargin();
  const contentInsets = useMemo(
    () => ({
      paddingTop: 16,
      paddingBottom: bottomMargin + TAB_BAR_HEIGHT + 16,
      paddingHorizontal: PAGE_MARGIN,
    }),
    [bottomMargin],
  );

  return (
    <View className="flex-1 bg-background">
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
      <ContentInsetsContext value={contentInsets}>
        {children}
      </ContentInsetsContext>
    </View>
  );
}
