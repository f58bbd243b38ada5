import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { BilingualText } from '../components/BilingualText';
import { layout } from '../components/layout';
import { ListRow } from '../components/ListRow';
import { getThemeIcon } from '../components/themeIcons';
import { TitleBlock } from '../components/TitleBlock';
import { useAudience } from '../store/audience';
import { useNeeds, useTheme } from '../store/catalogue';
import type { ScreenProps } from './navigation/routes';
import { ContentStatus, RefreshButton, renderRefreshControl } from './shared/loadStatus';
import { Screen } from './shared/Screen';

export function NeedsScreen({ route, navigation }: ScreenProps<'Needs'>): ReactNode {
  const { themeId } = route.params;
  const { language, isMeeting } = useAudience();
  const theme = useTheme(themeId);
  const needs = useNeeds(themeId);

  return (
    <Screen themeId={themeId} actions={<RefreshButton status={needs} />}>
      <ScrollView refreshControl={renderRefreshControl(needs)}>
        {theme && (
          <TitleBlock
            themeId={themeId}
            texts={theme.names}
            lang={language}
            showsFrench={isMeeting}
          />
        )}
        <View style={layout.content}>
          <ContentStatus content={needs} isEmpty={needs.data?.length === 0} />
          {needs.data?.map(need => (
            <ListRow
              key={need.id}
              accessibilityLanguage={language}
              icon={getThemeIcon(theme?.icon)}
              themeId={themeId}
              onPress={() => navigation.navigate('Results', { themeId, needId: need.id })}
            >
              <BilingualText texts={need.names} lang={language} showsFrench={isMeeting} />
            </ListRow>
          ))}
        </View>
      </ScrollView>
    </Screen>
  );
}
