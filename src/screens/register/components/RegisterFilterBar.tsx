import {xor} from 'es-toolkit/array/xor';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView, View} from 'react-native';
import Collapsible from 'react-native-collapsible';
import {useReducedMotion} from 'react-native-reanimated';
import {AppText} from '../../../components/AppText';
import {Chip, ChipRow} from '../../../components/Chip';
import {ANIMATION_DURATION_MS} from '../../../constants/theme';
import {MARK_NAMES} from '../../../domain/register/marks';
import {
  FACET_NAMES,
  type FacetName,
  type RegisterFilters,
} from '../../../domain/register/registerFilters';
import {joinDetails} from '../../../i18n/formatting';
import {strengthSchema} from '../../../models/registerCigar';
import {MARK_ICONS} from '../markIcons';

interface RegisterFilterBarProps {
  filters: RegisterFilters;
  listValues: (facetName: FacetName) => string[];
  onChange: (filters: RegisterFilters) => void;
}

export function RegisterFilterBar({
  filters,
  listValues,
  onChange,
}: RegisterFilterBarProps): ReactNode {
  const {t} = useTranslation('register');
  const [expandedFacet, setExpandedFacet] = useState<FacetName | null>(null);
  const durationMs = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;

  function formatValue(facetName: FacetName, value: string): string {
    return facetName === 'strength'
      ? t(`strengths.${strengthSchema.parse(value)}`)
      : value;
  }

  function formatFacet(facetName: FacetName): string {
    const labels = filters[facetName].map(value =>
      formatValue(facetName, value),
    );
    return joinDetails(
      t(`fields.${facetName}`),
      labels.length > 1 ? String(labels.length) : labels[0],
    );
  }

  function toggleFacet(facetName: FacetName): void {
    Keyboard.dismiss();
    setExpandedFacet(facetName === expandedFacet ? null : facetName);
  }

  function renderValues(facetName: FacetName): ReactNode {
    const values = listValues(facetName);
    if (values.length === 0) {
      return (
        <AppText variant="caption" className="p-2">
          {t('filters.noValues')}
        </AppText>
      );
    }
    return values.map(value => (
      <Chip
        key={value}
        role="checkbox"
        label={formatValue(facetName, value)}
        isSelected={filters[facetName].includes(value)}
        onPress={() =>
          onChange({...filters, [facetName]: xor(filters[facetName], [value])})
        }
      />
    ));
  }

  return (
    <View>
      <ChipRow>
        {FACET_NAMES.map(facetName => (
          <Chip
            key={facetName}
            role="button"
            label={formatFacet(facetName)}
            trailingIcon={
              facetName === expandedFacet ? 'chevronUp' : 'chevronDown'
            }
            isSelected={filters[facetName].length > 0}
            isExpanded={facetName === expandedFacet}
            onPress={() => toggleFacet(facetName)}
          />
        ))}
      </ChipRow>
      {FACET_NAMES.map(facetName => (
        <Collapsible
          key={facetName}
          collapsed={facetName !== expandedFacet}
          duration={durationMs}
          renderChildrenCollapsed={false}>
          <View className="my-1 overflow-hidden rounded-card bg-surface">
            <ScrollView
              nestedScrollEnabled
              persistentScrollbar
              keyboardShouldPersistTaps="handled"
              className="max-h-52"
              contentContainerClassName="flex-row flex-wrap gap-x-2 px-3 py-2">
              {renderValues(facetName)}
            </ScrollView>
          </View>
        </Collapsible>
      ))}
      <ChipRow>
        {MARK_NAMES.map(markName => (
          <Chip
            key={markName}
            role="checkbox"
            label={t(`marks.${markName}`)}
            trailingIcon={MARK_ICONS[markName]}
            isSelected={filters.marks.includes(markName)}
            onPress={() =>
              onChange({...filters, marks: xor(filters.marks, [markName])})
            }
          />
        ))}
      </ChipRow>
    </View>
  );
}
