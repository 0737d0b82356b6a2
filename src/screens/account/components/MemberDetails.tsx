import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {DetailRow} from '../../../components/DetailRow';
import {ListRow, RowGroup} from '../../../components/ListRow';
import {useMember} from '../../../hooks/session/useSession';
import {formatDate} from '../../../i18n/formatting';

/** Inserts zero-width spaces, so that a long address wraps at "@" or "." and not inside a word. */
function allowEmailLineBreaks(email: string): string {
  return email.replace(/[@.]/g, '\u200b$&');
}

export function MemberDetails(): ReactNode {
  const {t} = useTranslation('account', {keyPrefix: 'details'});
  const {navigate} = useNavigation();
  const {displayName, email, memberSince, role} = useMember();
  return (
    <RowGroup>
      <DetailRow label={t('name')} value={displayName} />
      <DetailRow
        label={t('email')}
        value={allowEmailLineBreaks(email) || t('noEmail')}
      />
      <DetailRow
        label={t('joined')}
        value={formatDate(memberSince, 'longDate')}
      />
      {role === 'staff' && <DetailRow label={t('role')} value={t('staff')} />}
      <ListRow
        icon="messages"
        label={t('requestChange')}
        onPress={() =>
          navigate('NewDeskThread', {requestSubject: t('requestSubject')})
        }
      />
    </RowGroup>
  );
}
