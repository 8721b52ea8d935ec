import {useNavigation} from '@react-navigation/native';
import {ScrollView, StyleSheet} from 'react-native';

import Chip from '../../components/buttons/Chip';
import {translate} from '../../logic/localization/translate';
import {useColumnPadding} from '../../styles/layoutHooks';
import {SPACING} from '../../styles/spacing';

// Names in topics.json, which stays unloaded until Topic Search opens.
const FEATURED_TOPICS = [
  'Anxiety',
  'Hope',
  'Forgiveness',
  'Peace',
  'Strength',
  'Grief',
  'Gratitude',
];

export default function TopicChips() {
  const navigation = useNavigation();
  const columnPadding = useColumnPadding();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{marginHorizontal: -columnPadding}}
      contentContainerStyle={[
        styles.content,
        {paddingHorizontal: columnPadding},
      ]}>
      <Chip
        isHighlighted
        icon="explore"
        label={translate('versesPage.topics')}
        onPress={() => navigation.navigate('TopicSearch')}
      />
      <Chip
        isHighlighted
        icon="collections-bookmark"
        label={translate('collectionsPage.title')}
        onPress={() => navigation.navigate('Collections')}
      />
      {FEATURED_TOPICS.map(name => (
        <Chip
          key={name}
          label={name}
          onPress={() => navigation.navigate('TopicSearch', {query: name})}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.sm},
});
