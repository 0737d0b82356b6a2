import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import type {IconName} from '../../components/icons';
import {RowGroup} from '../../components/ListRow';
import {ToggleRow} from '../../components/ToggleRow';
import {useNotificationPermission} from '../../hooks/notifications/useNotificationPermission';
import {useMemberPreferences} from '../../hooks/session/useMemberPreferences';
import type {NotificationCategory} from '../../models/notification';
import {PermissionNotice} from './components/PermissionNotice';

const TOGGLES: {category: NotificationCategory; icon: IconName}[] = [
  {category: 'gatherings', icon: 'calendar'},
  {category: 'waitlist', icon: 'clock'},
  {category: 'ready', icon: 'box'},
  {category: 'letters', icon: 'letter'},
  {category: 'desk', icon: 'messages'},
];

export function NotificationSettings(): ReactNode {
  const {t} = useTranslation('notifications');
  const {preferences, updatePreferences} = useMemberPreferences();
  const {requestPermission} = useNotificationPermission();
  const isAnyCategoryOn = Object.values(preferences.notifyPrefs).includes(true);

  function handleToggle(category: NotificationCategory, isOn: boolean): void {
    updatePreferences({notifyPrefs: {[category]: isOn}});
    if (isOn) {
      requestPermission();
    }
  }

  return (
    <View className="gap-3">
      {isAnyCategoryOn && <PermissionNotice />}
      <RowGroup>
        {TOGGLES.map(({category, icon}) => (
          <ToggleRow
            key={category}
            icon={icon}
            label={t(`categories.${category}.label`)}
            description={t(`categories.${category}.description`)}
            isOn={preferences.notifyPrefs[category]}
            onChange={isOn => handleToggle(category, isOn)}
          />
        ))}
      </RowGroup>
      <AppText variant="caption" className="px-4">
        {t('settings.deliveryNote')}
      </AppText>
    </View>
  );
}
