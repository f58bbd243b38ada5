import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';

/** The main action of a screen that has no content to show. */
export function CloseScreenButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <Button label={t('action.close')} onPress={navigation.goBack} />;
}
