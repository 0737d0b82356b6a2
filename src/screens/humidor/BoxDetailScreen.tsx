import {useIsFocused} from '@react-navigation/native';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {CardSegment} from '../../components/CardSegment';
import {ListContent} from '../../components/layout/ListContent';
import {StackScreen} from '../../components/layout/StackScreen';
import {SectionHeading} from '../../components/SectionHeading';
import {OfflineBanner} from '../../components/states/OfflineBanner';
import {buildLedgerRows, findPurchasedCount} from '../../domain/humidor/ledger';
import {getCigarProfile} from '../../domain/pairings/cigarProfile';
import {useDeleteBox} from '../../hooks/humidor/useDeleteBox';
import {useInventoryItem} from '../../hooks/humidor/useInventory';
import {useProfileIndex} from '../../hooks/pairings/useProfileIndex';
import {useRecords} from '../../hooks/records/useRecords';
import {useRecordsLoadState} from '../../hooks/records/useSync';
import type {ScreenProps} from '../../navigation/routes';
import {RegisterLinkRow} from '../register/components/RegisterLinkRow';
import {BoxMenu} from './components/BoxMenu';
import {BoxOverview} from './components/BoxOverview';
import {LedgerEntryRow} from './components/LedgerEntryRow';
import {MissingBoxScreen} from './components/MissingBoxScreen';
import {PurchaseCard} from './components/PurchaseCard';
import {StockButtons} from './components/StockButtons';

export function BoxDetailScreen({
  route,
  navigation,
}: ScreenProps<'BoxDetail'>): ReactNode {
  const {boxId} = route.params;
  const {t} = useTranslation('humidor');
  const {isOffline, refresh} = useRecordsLoadState();
  const isFocused = useIsFocused();
  const item = useInventoryItem(boxId);
  const profileIndex = useProfileIndex();
  const ledgerEntries = useRecords('ledger');
  const ledgerRows = useMemo(
    () => buildLedgerRows(ledgerEntries.filter(entry => entry.boxId === boxId)),
    [ledgerEntries, boxId],
  );
  const deleteAction = useDeleteBox(navigation.goBack);

  if (!item) {
    // After a deletion, the screen stays visible during the back transition.
    const isClosing = deleteAction.isRunning || !isFocused;
    return isClosing ? null : <MissingBoxScreen />;
  }
  const {box} = item;
  const {registerCigarId} = getCigarProfile(box, profileIndex);
  return (
    <StackScreen
      action={<BoxMenu boxId={boxId} onDelete={() => deleteAction.run(box)} />}
      footer={<StockButtons item={item} />}>
      <ListContent
        data={ledgerRows}
        keyExtractor={row => row.entry.id}
        ItemSeparatorComponent={null}
        onRefresh={refresh}
        header={
          <>
            {isOffline && <OfflineBanner content="records" />}
            <BoxOverview item={item} />
            {ledgerRows.length > 0 && (
              <SectionHeading
                title={t('ledger.title')}
                detail={t('ledger.hint')}
              />
            )}
          </>
        }
        renderItem={({item: row, index}) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === ledgerRows.length - 1}>
            <LedgerEntryRow row={row} purchasedOn={box.purchasedOn} />
          </CardSegment>
        )}
        ListFooterComponent={
          <View className="gap-3">
            <SectionHeading title={t('detail.purchase')} />
            <PurchaseCard
              box={box}
              purchasedCount={findPurchasedCount(ledgerRows)}
            />
            <RegisterLinkRow cigarId={registerCigarId} />
            {box.decoded.year !== null && (
              <AppText variant="caption" className="text-center">
                {t('code.credits')}
              </AppText>
            )}
          </View>
        }
      />
    </StackScreen>
  );
}
