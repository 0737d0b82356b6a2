import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, RowGroup} from '../../../components/ListRow';
import {getCigarFullName} from '../../../domain/register/cigarNames';
import {useRegisterCigar} from '../../../hooks/register/useRegisterCigars';

/** A card that opens a register cigar. Renders nothing unless the register has `cigarId`. */
export function RegisterLinkRow({
  cigarId,
}: {
  cigarId: string | null;
}): ReactNode {
  const {t} = useTranslation('register');
  const navigation = useNavigation();
  const cigar = useRegisterCigar(cigarId);
  if (!cigar) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        icon="bookmark"
        label={t('openCigar')}
        description={getCigarFullName(cigar)}
        onPress={() =>
          navigation.navigate('RegisterCigar', {cigarId: cigar.id})
        }
      />
    </RowGroup>
  );
}
