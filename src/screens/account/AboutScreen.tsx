import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import packageManifest from '../../../package.json';
import {AppText} from '../../components/AppText';
import {BandLogo} from '../../components/drawings/BandLogo';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackScreen} from '../../components/layout/StackScreen';
import {RowGroup} from '../../components/ListRow';
import {SectionHeading} from '../../components/SectionHeading';

const PRIVACY_KEYS = ['records', 'club', 'tracking', 'storage'] as const;
const CREDIT_KEYS = ['cigars', 'map', 'fonts', 'icons'] as const;

function TitledParagraph({
  title,
  text,
}: {
  title: string;
  text: string;
}): ReactNode {
  return (
    <View className="gap-1 py-3">
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      <AppText color="textSecondary">{text}</AppText>
    </View>
  );
}

export function AboutScreen(): ReactNode {
  const {t} = useTranslation(['account', 'auth', 'common']);
  return (
    <StackScreen title={t('about.title')}>
      <ScrollContent>
        <View className="items-center py-4">
          <BandLogo width={112} />
          <AppText variant="display" className="pt-1">
            {t('common:appName')}
          </AppText>
          <AppText variant="caption" selectable>
            {t('about.version', {version: packageManifest.version})}
          </AppText>
        </View>
        <SectionHeading title={t('about.privacyTitle')} />
        <RowGroup>
          {PRIVACY_KEYS.map(key => (
            <TitledParagraph
              key={key}
              title={t(`about.privacy.${key}.title`)}
              text={t(`about.privacy.${key}.text`)}
            />
          ))}
        </RowGroup>
        <SectionHeading title={t('about.creditsTitle')} />
        <RowGroup>
          {CREDIT_KEYS.map(key => (
            <TitledParagraph
              key={key}
              title={t(`about.credits.${key}.title`)}
              text={t(`about.credits.${key}.text`)}
            />
          ))}
        </RowGroup>
        <AppText variant="caption" className="pt-2 text-center">
          {t('auth:signIn.adultsOnly')}
        </AppText>
      </ScrollContent>
    </StackScreen>
  );
}
