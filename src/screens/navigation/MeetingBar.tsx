import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS } from '../../../domain/palette';
import { useIsLargeText, useIsNarrow } from '../../components/appearance';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ClipboardList, HeartHandshake, X } from '../../components/icons';
import { layout } from '../../components/layout';
import { RADIUS, SPACE } from '../../components/tokens';
import { Touchable } from '../../components/Touchable';
import { useUpdateAudience } from '../../store/audience';
import { type Meeting, useEndMeeting } from '../../store/meeting';
import { AudienceDialog } from '../shared/AudienceDialog';
import { resetToHome } from './routes';

interface MeetingBarProps {
  onOpenHandout: () => void;
  meeting: Meeting;
}

/** Stays on screen during a meeting, in the same colours in light and dark mode. */
export function MeetingBar({ meeting, onOpenHandout }: MeetingBarProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();
  const updateAudience = useUpdateAudience();
  const endMeeting = useEndMeeting();
  const [isEditing, setIsEditing] = useState(false);

  const languageName = t(`language.${meeting.language}`);
  const summary = [languageName, meeting.cityName].filter(Boolean).join(' · ');
  const handoutLabel = `${t('handout.title')} · ${meeting.handout.length}`;

  function endAndGoHome(): void {
    endMeeting();
    resetToHome();
  }

  return (
    <View testID="meeting-bar" style={[styles.bar, { paddingTop: insets.top + SPACE.xs }]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Touchable
        aria-label={`${t('meeting.person')}, ${summary}`}
        onPress={() => setIsEditing(true)}
        style={[layout.row, layout.fill]}
      >
        <Icon icon={HeartHandshake} size={22} color={COLORS.onPrimary} />
        <AppText variant="caption" isBold style={styles.summary}>
          {isLargeText ? languageName : summary}
        </AppText>
      </Touchable>
      <Touchable aria-label={handoutLabel} onPress={onOpenHandout} style={layout.row}>
        <View style={[layout.row, styles.handout]}>
          <Icon icon={ClipboardList} size={18} color={COLORS.ink} />
          <AppText variant="caption" isBold style={styles.handoutLabel}>
            {isNarrow ? meeting.handout.length : handoutLabel}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon={X}
        label={t('meeting.end')}
        color={COLORS.onPrimary}
        onPress={endAndGoHome}
      />
      {isEditing && (
        <AudienceDialog
          audience={meeting}
          onChange={updateAudience}
          onClose={() => setIsEditing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACE.lg,
    paddingEnd: SPACE.xs,
    paddingBottom: SPACE.xs,
    backgroundColor: COLORS.primary,
  },
  summary: { flexShrink: 1, color: COLORS.onPrimary },
  handout: {
    marginStart: SPACE.xs,
    paddingHorizontal: SPACE.md,
    minHeight: 40,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.accent,
  },
  handoutLabel: { color: COLORS.ink },
});
