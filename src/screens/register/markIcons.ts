import type {IconName} from '../../components/icons';
import type {MarkName} from '../../domain/register/marks';

export const MARK_ICONS: Record<MarkName, IconName> = {
  wantToTry: 'bookmark',
  tried: 'checkCircle',
  favourite: 'heart',
};
