import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { getDepartmentCode } from '../../../domain/cityCodes';
import type { CityPoint } from '../../../domain/cityTable';
import { useIsRightToLeft } from '../../components/appearance';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Info, LocateFixed, MapPin, ShieldCheck, WifiOff } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { SearchField } from '../../components/SearchField';
import { useCityLocator, useCitySearch } from '../../store/cities';
import type { CitySelection } from '../../utils/audience';

interface CityPickerProps {
  onSelect: (selection: CitySelection) => void;
}

interface CityRowProps extends CityPickerProps {
  city: { inseeCode: string; name: string; departmentName?: string };
}

function CityRow({ city, onSelect }: CityRowProps): ReactNode {
  const departmentCode = getDepartmentCode(city.inseeCode);
  const isRightToLeft = useIsRightToLeft();
  return (
    <ListRow
      icon={MapPin}
      onPress={() => onSelect({ cityCode: city.inseeCode, cityName: city.name })}
    >
      <AppText lang="fr" variant="body" isBold isEndAligned={isRightToLeft}>
        {city.name}
      </AppText>
      <AppText lang="fr" variant="caption" color="mutedInk" isEndAligned={isRightToLeft}>
        {city.departmentName ? `${city.departmentName} (${departmentCode})` : departmentCode}
      </AppText>
    </ListRow>
  );
}

function CityMatches({ text, onSelect }: CityPickerProps & { text: string }): ReactNode {
  const { t } = useTranslation();
  const { data: cities, isLoading, hasFailed, isPartial } = useCitySearch(text);
  if (text.trim() === '') return null;
  if (!cities) {
    return hasFailed && !isLoading ? (
      <Notice icon={WifiOff} text={t('city.offline')} />
    ) : (
      <LoadingState />
    );
  }
  return (
    <>
      {cities.map(city => (
        <CityRow key={city.inseeCode} city={city} onSelect={onSelect} />
      ))}
      {cities.length === 0 && <Notice icon={Info} text={t('city.noMatch')} />}
      {isPartial && hasFailed && <Notice icon={WifiOff} text={t('status.partial')} isQuiet />}
    </>
  );
}

export function CityPicker({ onSelect }: CityPickerProps): ReactNode {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const locator = useCityLocator();
  const [text, setText] = useState('');
  const [nearbyCities, setNearbyCities] = useState<CityPoint[]>([]);

  async function showNearbyCities(): Promise<void> {
    setText('');
    const cities = await locator.locateCities();
    setNearbyCities(cities);
    if (cities.length === 0) inputRef.current?.focus();
  }

  return (
    <>
      <AppText isBold>{t('city.fieldLabel')}</AppText>
      <SearchField
        ref={inputRef}
        label={t('city.fieldLabel')}
        value={text}
        onChangeText={setText}
      />
      {locator.progress !== undefined && (
        <ProgressBar label={t('city.locating')} fraction={locator.progress} />
      )}
      <CityMatches text={text} onSelect={onSelect} />
      {text === '' && nearbyCities.length > 0 && (
        <>
          <AppText color="mutedInk">{t('city.nearby')}</AppText>
          {nearbyCities.map(city => (
            <CityRow key={city.inseeCode} city={city} onSelect={onSelect} />
          ))}
        </>
      )}
      {locator.isAvailable && locator.progress === undefined && (
        <>
          <Button
            variant="outlined"
            icon={LocateFixed}
            label={t('city.useLocation')}
            onPress={showNearbyCities}
          />
          <Notice icon={ShieldCheck} text={t('city.locationHint')} isQuiet />
        </>
      )}
    </>
  );
}
