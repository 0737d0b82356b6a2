import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {CaptionButton} from '../../../components/CaptionButton';
import {ListRow} from '../../../components/ListRow';
import {Sheet} from '../../../components/overlays/Sheet';

/** Opens the credits for the register's data. */
export function SourcesButton(): ReactNode {
  const {t} = useTranslation(['register', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <CaptionButton
        label={t('sources.open')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={t('sources.title')}
        onClose={() => setIsOpen(false)}>
        <AppText color="textSecondary">{t('sources.introduction')}</AppText>
        <View>
          {t('sources.credits', {returnObjects: true}).map(
            ({name, contribution}) => (
              <ListRow key={name} label={name} description={contribution} />
            ),
          )}
        </View>
        <Button
          variant="tonal"
          label={t('common:actions.done')}
          onPress={() => setIsOpen(false)}
        />
      </Sheet>
    </>
  );
}
