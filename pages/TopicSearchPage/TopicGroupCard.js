import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import Chip from '../../components/buttons/Chip';
import Card from '../../components/cards/Card';
import AdaptiveRow from '../../components/layout/AdaptiveRow';
import AppText from '../../components/text/AppText';
import IconTile from '../../components/text/IconTile';
import topicIndex from '../../data/content/topics.json';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/spacing';

const PREVIEW_TOPIC_COUNT = 5;

export default function TopicGroupCard({group, icon}) {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const title = translate(`topicSearchPage.groups.${group}`);
  const names = topicIndex
    .filter(topic => topic.group === group)
    .map(topic => topic.name);
  const visibleNames = isExpanded
    ? [...names].sort()
    : names.slice(0, PREVIEW_TOPIC_COUNT);
  const toggleLabel = isExpanded
    ? translate('topicSearchPage.showFewer')
    : translate('topicSearchPage.showAll', {count: names.length});

  return (
    <Card style={styles.card}>
      <AdaptiveRow gap={SPACING.md}>
        <IconTile name={icon} />
        <AppText role="heading" variant="section">
          {title}
        </AppText>
      </AdaptiveRow>
      <View style={styles.chips}>
        {visibleNames.map(name => (
          <Chip
            key={name}
            label={name}
            onPress={() => navigation.push('TopicSearch', {query: name})}
          />
        ))}
        <Chip
          isHighlighted
          icon={isExpanded ? 'expand-less' : 'expand-more'}
          label={toggleLabel}
          aria-label={`${toggleLabel}, ${title}`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm, paddingBottom: SPACING.md},
  chips: {columnGap: SPACING.sm, flexDirection: 'row', flexWrap: 'wrap'},
});
