import BottomSheet, {BottomSheetFlatList} from '@gorhom/bottom-sheet';
import {useIsFocused} from '@react-navigation/native';
import {useMemo, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {CaptionButton} from '../../../components/CaptionButton';
import {Divider} from '../../../components/Divider';
import {IconButton} from '../../../components/IconButton';
import {SheetBackground} from '../../../components/overlays/SheetBackground';
import {useSheetStyles} from '../../../components/overlays/useSheetStyles';
import {PAGE_MARGIN} from '../../../constants/theme';
import {useBackPress} from '../../../hooks/app/useBackPress';
import {useBottomMargin} from '../../../hooks/app/useBottomMargin';
import type {Lounge} from '../../../models/lounge';
import {LoungeRow} from './LoungeRow';

interface LoungeSheetProps {
  lounges: Lounge[];
  /** If there are any, only these are listed. */
  selectedLounges: Lounge[];
  canClearSelection: boolean;
  collapsedHeight: number;
  expandedHeight: number;
  onLocate: (lounge: Lounge) => void;
  onClearSelection: () => void;
}

/** Decorative: the whole sheet can be dragged, and its header has a button for screen readers. */
function SheetHandle(): ReactNode {
  return <View className="mt-3 h-1 w-10 self-center rounded-full bg-border" />;
}

export function LoungeSheet({
  lounges,
  selectedLounges,
  canClearSelection,
  collapsedHeight,
  expandedHeight,
  onLocate,
  onClearSelection,
}: LoungeSheetProps): ReactNode {
  const {t} = useTranslation('lounges');
  const {backgroundStyle} = useSheetStyles();
  const paddingBottom = useBottomMargin();
  const sheetRef = useRef<BottomSheet>(null);
  const snapPoints = useMemo(
    () => [collapsedHeight, expandedHeight],
    [collapsedHeight, expandedHeight],
  );
  const [isExpanded, setIsExpanded] = useState(false);
  const isFocused = useIsFocused();
  const hasSelection = selectedLounges.length > 0;

  function collapseSheet(): void {
    sheetRef.current?.collapse();
  }

  useBackPress(collapseSheet, isExpanded && isFocused);

  function showOnMap(lounge: Lounge): void {
    collapseSheet();
    onLocate(lounge);
  }

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      animateOnMount={false}
      onChange={snapIndex => setIsExpanded(snapIndex > 0)}
      backgroundComponent={SheetBackground}
      backgroundStyle={backgroundStyle}
      handleComponent={SheetHandle}>
      <View className="min-h-touch flex-row items-center gap-1 py-1 pl-5 pr-2.5">
        <AppText
          variant="bodyStrong"
          maxFontSizeMultiplier={1.4}
          role="heading"
          accessibilityLiveRegion="polite"
          className="flex-1 py-2">
          {hasSelection
            ? t('selectedCount', {count: selectedLounges.length})
            : t('totalCount', {count: lounges.length})}
        </AppText>
        {canClearSelection && (
          <CaptionButton label={t('showAll')} onPress={onClearSelection} />
        )}
        <IconButton
          variant="plain"
          icon={isExpanded ? 'chevronDown' : 'chevronUp'}
          label={isExpanded ? t('collapseList') : t('expandList')}
          onPress={() => sheetRef.current?.snapToIndex(isExpanded ? 0 : 1)}
        />
      </View>
      <Divider />
      <BottomSheetFlatList
        // Each selection starts at the top of its list.
        key={selectedLounges[0]?.id}
        data={hasSelection ? selectedLounges : lounges}
        keyExtractor={(lounge: Lounge) => lounge.id}
        renderItem={({item}: {item: Lounge}) => (
          <LoungeRow lounge={item} onPress={() => showOnMap(item)} />
        )}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={{paddingHorizontal: PAGE_MARGIN, paddingBottom}}
      />
    </BottomSheet>
  );
}
