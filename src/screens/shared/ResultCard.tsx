import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { HandoutButton } from '../../components/HandoutButton';
import { SheetCard, type SheetCardData } from '../../components/SheetCard';
import { useHandout } from '../../store/handout';
import type { ScreenProps } from '../navigation/routes';

interface ResultCardProps {
  sheet: SheetCardData;
  /** Set when the heading above the card already names its area. */
  hidesArea?: boolean;
}

/** A sheet in a list. During a meeting it shows its French title and can be added to the hand-out. */
export const ResultCard = memo(function ResultCard({
  sheet,
  hidesArea = false,
}: ResultCardProps): ReactNode {
  const navigation = useNavigation<ScreenProps<'Results'>['navigation']>();
  const handout = useHandout();
  const { id: sheetId, themeId } = sheet;
  const titles = { [sheet.lang]: sheet.title, fr: sheet.frenchTitle };
  return (
    <SheetCard
      sheet={hidesArea ? { ...sheet, areaName: null } : sheet}
      showsFrench={handout !== undefined}
      onPress={() => navigation.navigate('Sheet', { sheetId, themeId })}
      action={
        handout && (
          <HandoutButton
            isAdded={handout.hasSheet(sheetId)}
            onPress={() => handout.toggleItem({ sheetId, titles })}
          />
        )
      }
    />
  );
});
