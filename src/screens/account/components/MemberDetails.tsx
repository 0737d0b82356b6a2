import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {ListRow, RowGroup} from '../../../components/ListRow';
import {useMember} from '../../../hooks/session/useSession';
import {formatDate} from '../../../i18n/formatting';

/** `value` moves below `label` when they do not fit on one line. */
function DetailRow({label, value}: {label: string; value: string}): ReactNode {
  return (
    <View
      accessible
      className="flex-row flex-wrap items-center justify-between gap-x-4 py-3.5">
      <AppText color="textSecondary">{label}</AppText>
      <AppText variant="bodyMedium" selectable className="max-w-full">
        {value}
      </AppText>
    </View>
  );
}

export function MemberDetails(): ReactNode {
  const {t} = useTranslation('account', {keyPrefix: 'details'});
  const {navigate} = useNavigation();
  const {displayName, email, memberSince, role} = useMember();
  return (
    <RowGroup>
      <DetailRow label={t('name')} value={displayName} />
      <DetailRow label={t('email')} value={email || t('noEmail')} />
      <DetailRow
        label={t('joined')}
        value={formatDate(memberSince, 'longDate')}
      />
      {role === 'staff' && <DetailRow label={t('role')} value={t('staff')} />}
      <ListRow
        icon="messages"
        label={t('requestChange')}
        onPress={() => navigate('DeskThreadList')}
      />
    </RowGroup>
  );
}
