// The menu mounts at sign-in, so these also cache their lists for offline use.
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {calculatePercentComplete} from '../../../domain/academy/course';
import {useCourse} from '../../../hooks/academy/useCourse';
import {
  useInboxThreads,
  useOwnThreads,
} from '../../../hooks/desk/useDeskThreads';
import {useLetters} from '../../../hooks/letters/useLetters';
import {useLounges} from '../../../hooks/lounges/useLounges';

export function LoungeCountLabel(): ReactNode {
  const count = useLounges().documents.length;
  return count > 0 && <AppText variant="caption">{count}</AppText>;
}

export function AcademyProgressLabel(): ReactNode {
  const {t} = useTranslation('academy');
  const percent = calculatePercentComplete(useCourse().lessons);
  return (
    percent > 0 && (
      <AppText variant="caption">{t('percent', {percent})}</AppText>
    )
  );
}

export function UnreadLetterBadge(): ReactNode {
  const {t} = useTranslation('letters');
  const {unreadIds} = useLetters();
  return unreadIds.length > 0 && <Badge label={t('new')} isEmphasized />;
}

export function DeskReplyBadge(): ReactNode {
  const {t} = useTranslation('desk');
  const count = useOwnThreads().unreadIds.length;
  return count > 0 && <Badge label={t('replyCount', {count})} isEmphasized />;
}

export function OpenThreadBadge(): ReactNode {
  const {t} = useTranslation('desk');
  const count = useInboxThreads('open').documents.length;
  return (
    count > 0 && <Badge label={t('inbox.openCount', {count})} isEmphasized />
  );
}
