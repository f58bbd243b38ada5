import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { HandoutButton } from '../../components/HandoutButton';
import { SheetCard, type SheetCardData } from '../../components/SheetCard';
import { useHandout } from '../../store/handout';
import type { ScreenProps } from '../navigation/routes';

/** A sheet in a list. During a meeting it shows its French title and can be added to the hand-out. */
export const ResultCard = memo(function ResultCard({ sheet }: { sheet: SheetCardData }): ReactNode {
  const navigation = useNavigation<ScreenProps<'Results'>['navigation']>();
  const handout = useHandout();
  const { id: sheetId, themeId } = sheet;
  const titles = { [sheet.lang]: sheet.title, fr: sheet.frenchTitle };
  return (
    <SheetCard
      sheet={sheet}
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
