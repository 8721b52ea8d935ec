import {StyleSheet} from 'react-native';

import SectionHeading from '../../components/layout/SectionHeading';
import AppText from '../../components/text/AppText';
import {useAnnouncement} from '../../components/text/useAnnouncement';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/spacing';
import ResultList from './ResultList';
import TopicGroupCard from './TopicGroupCard';

const GROUP_ICONS = {
  feelings: 'favorite',
  hardTimes: 'thunderstorm',
  relationships: 'people',
  everydayLife: 'wb-sunny',
  character: 'eco',
  walkWithGod: 'directions-walk',
  whoGodIs: 'flare',
  gospel: 'church',
};

/** The preset topics by group. `hasFailedQuery` says that none of them matched. */
export default function TopicBrowser({header, hasFailedQuery, isAIAvailable}) {
  const noMatchTitle = hasFailedQuery && translate('topicSearchPage.noTopic');
  useAnnouncement(noMatchTitle);

  return (
    <ResultList
      data={Object.keys(GROUP_ICONS)}
      keyExtractor={group => group}
      scrollResetKey={hasFailedQuery}
      renderCard={group => (
        <TopicGroupCard key={group} group={group} icon={GROUP_ICONS[group]} />
      )}
      header={
        <>
          {header}
          {hasFailedQuery && <SectionHeading title={noMatchTitle} />}
          <AppText variant="caption" color="textMuted" style={styles.note}>
            {translate(
              isAIAvailable
                ? 'topicSearchPage.aiAvailable'
                : 'topicSearchPage.aiUnavailable',
            )}
          </AppText>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  note: {paddingVertical: SPACING.xs},
});
