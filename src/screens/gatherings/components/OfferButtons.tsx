import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import type {GatheringSummary} from '../../../domain/gatherings/gatheringSummaries';
import {useReply} from '../../../hooks/gatherings/useReply';

export function OfferButtons({
  summary,
}: {
  summary: GatheringSummary;
}): ReactNode {
  const {t} = useTranslation('gatherings');
  const {pendingReply, sendReply} = useReply(summary);
  return (
    <ButtonRow>
      <Button
        isCompact
        label={t('offer.accept')}
        isBusy={pendingReply === 'going'}
        onPress={() => sendReply('going')}
      />
      <Button
        isCompact
        variant="outlined"
        label={t('offer.decline')}
        isBusy={pendingReply === 'not_going'}
        onPress={() => sendReply('not_going')}
      />
    </ButtonRow>
  );
}
