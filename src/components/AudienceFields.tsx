import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Audience } from '../utils/audience';
import { AppText } from './AppText';
import { Chip } from './Chip';
import { Cake, Languages, type LucideIcon, MapPin, Signal } from './icons';
import { layout } from './layout';
import { ListRow } from './ListRow';

export type AudienceField = 'language' | 'city' | 'age' | 'level';

interface FieldSummary {
  field: AudienceField;
  icon: LucideIcon;
  /** Undefined when the field is not set. */
  valueLabel: string | undefined;
}

interface AudienceFieldsProps {
  audience: Partial<Audience>;
  onEdit: (field: AudienceField) => void;
}

function useFilterSummaries({
  cityCode,
  cityName,
  ageBracket,
  frenchLevel,
}: Partial<Audience>): FieldSummary[] {
  const { t } = useTranslation();
  return [
    { field: 'city', icon: MapPin, valueLabel: cityCode && (cityName ?? cityCode) },
    { field: 'age', icon: Cake, valueLabel: ageBracket && t(`age.${ageBracket}`) },
    { field: 'level', icon: Signal, valueLabel: frenchLevel && t(`level.${frenchLevel}`) },
  ];
}

/** One chip for each filter that is set. */
export function FilterChips({ audience, onEdit }: AudienceFieldsProps): ReactNode {
  const { t } = useTranslation();
  const summaries = useFilterSummaries(audience).filter(({ valueLabel }) => valueLabel);
  if (summaries.length === 0) return null;
  return (
    <View style={layout.wrap}>
      {summaries.map(({ field, icon, valueLabel = '' }) => (
        <Chip
          key={field}
          testID="filter-chip"
          icon={icon}
          label={valueLabel}
          aria-label={`${t(`field.${field}`)}, ${valueLabel}`}
          onPress={() => onEdit(field)}
        />
      ))}
    </View>
  );
}

/** One row for the language and for each filter, set or not. */
export function AudienceRows({ audience, onEdit }: AudienceFieldsProps): ReactNode {
  const { t } = useTranslation();
  const summaries: FieldSummary[] = [
    {
      field: 'language',
      icon: Languages,
      valueLabel: audience.language && t(`language.${audience.language}`),
    },
    ...useFilterSummaries(audience),
  ];
  return (
    <View style={layout.stack}>
      {summaries.map(({ field, icon, valueLabel }) => (
        <ListRow key={field} icon={icon} onPress={() => onEdit(field)}>
          <AppText variant="caption" color="mutedInk">
            {t(`field.${field}`)}
          </AppText>
          <AppText isBold={valueLabel !== undefined}>{valueLabel ?? t('field.notSet')}</AppText>
        </ListRow>
      ))}
    </View>
  );
}
