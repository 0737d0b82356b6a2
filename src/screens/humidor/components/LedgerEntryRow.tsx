import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {SyncMark} from '../../../components/SyncMark';
import {getEntryKind, type LedgerRow} from '../../../domain/humidor/ledger';
import {useIsNarrowWindow} from '../../../hooks/app/useIsNarrowWindow';
import {useUndoLedgerEntry} from '../../../hooks/humidor/useUndoLedgerEntry';
import {useRecord} from '../../../hooks/records/useRecords';
import {formatDate, joinDetails} from '../../../i18n/formatting';
import type {CalendarDate} from '../../../models/fields';

interface LedgerEntryRowProps {
  row: LedgerRow;
  /** The date shown for the opening entry. */
  purchasedOn: CalendarDate;
}

export function LedgerEntryRow({
  row: {entry, balance},
  purchasedOn,
}: LedgerEntryRowProps): ReactNode {
  const {t} = useTranslation('humidor');
  const tasting = useRecord('tastings', entry.tastingId);
  const undoAction = useUndoLedgerEntry();
  const isNarrow = useIsNarrowWindow();
  const kind = getEntryKind(entry);
  const isAddition = entry.direction === 'in';
  const title =
    kind === 'manual'
      ? (entry.note ?? t(`ledger.${entry.direction}`))
      : joinDetails(t(`ledger.${kind}`), entry.note ?? tasting?.place);
  const dateText = formatDate(
    kind === 'opening' ? purchasedOn : entry.at,
    'dayMonthYear',
  );
  const balanceText = t(balance < 0 ? 'ledger.shortfall' : 'stock.left', {
    count: Math.abs(balance),
  });

  return (
    <Pressable
      role="button"
      accessibilityHint={t('ledger.undo')}
      onPress={() => undoAction.run(entry, title)}
      className="flex-row items-center gap-3 py-2.5 active:opacity-60">
      <View
        className={`min-h-touch min-w-touch items-center justify-center rounded-full px-1.5 ${isAddition ? 'bg-primary' : 'bg-background'}`}>
        <AppText
          variant="label"
          color={isAddition ? 'onPrimary' : 'textPrimary'}
          maxFontSizeMultiplier={1.3}>
          {`${isAddition ? '+' : '−'}${entry.count}`}
        </AppText>
      </View>
      <View className="flex-1">
        <AppText variant="bodyMedium">{title}</AppText>
        <AppText variant="caption">
          {isNarrow ? joinDetails(dateText, balanceText) : dateText}
        </AppText>
        <SyncMark collection="ledger" id={entry.id} />
      </View>
      {!isNarrow && <AppText variant="caption">{balanceText}</AppText>}
    </Pressable>
  );
}
