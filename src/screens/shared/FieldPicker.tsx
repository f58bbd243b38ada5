import type { ReactNode } from 'react';
import type { AudienceField } from '../../components/AudienceFields';
import { AgeOptions, LevelOptions } from '../../components/ChoiceOptions';
import { LanguageOptions } from '../../components/LanguageOptions';
import type { Audience } from '../../utils/audience';
import { CityPicker } from './CityPicker';

interface FieldPickerProps {
  field: AudienceField;
  audience: Partial<Audience>;
  onChange: (changes: Partial<Audience>) => void;
}

/** The changes that unset each field. The language cannot be unset. */
export const CLEARED_FIELDS: Record<AudienceField, Partial<Audience>> = {
  language: {},
  city: { cityCode: undefined, cityName: undefined },
  age: { ageBracket: undefined },
  level: { frenchLevel: undefined },
};

export function FieldPicker({ field, audience, onChange }: FieldPickerProps): ReactNode {
  switch (field) {
    case 'language':
      return (
        <LanguageOptions value={audience.language} onSelect={language => onChange({ language })} />
      );
    case 'city':
      return <CityPicker onSelect={onChange} />;
    case 'age':
      return (
        <AgeOptions value={audience.ageBracket} onSelect={ageBracket => onChange({ ageBracket })} />
      );
    case 'level':
      return (
        <LevelOptions
          value={audience.frenchLevel}
          onSelect={frenchLevel => onChange({ frenchLevel })}
        />
      );
  }
}
