import {StyleSheet} from 'react-native';

import Button from '../../components/buttons/Button';
import Card from '../../components/cards/Card';
import ListGroup from '../../components/cards/ListGroup';
import ListRow from '../../components/cards/ListRow';
import AdaptiveRow from '../../components/layout/AdaptiveRow';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/spacing';
import {useVersePicker} from '../LookupPage/useVersePicker';
import PassageQuote from '../PrayerPage/PassageQuote';

export default function PassageField({passage, onChange}) {
  // `verses` repeats the text, so it is not stored.
  const openVersePicker = useVersePicker(({verses, ...passageFields}) =>
    onChange(passageFields),
  );

  if (!passage) {
    return (
      <ListGroup>
        <ListRow
          icon="menu-book"
          label={translate('requestEditorPage.addVerse')}
          description={translate('requestEditorPage.addVerseHint')}
          onPress={() => openVersePicker()}
        />
      </ListGroup>
    );
  }
  return (
    <Card style={styles.card}>
      <PassageQuote passage={passage} />
      <AdaptiveRow style={styles.actions}>
        <Button
          isCompact
          variant="soft"
          label={translate('requestEditorPage.changeVerse')}
          onPress={() => openVersePicker()}
        />
        <Button
          isCompact
          variant="text"
          label={translate('requestEditorPage.removeVerse')}
          onPress={() => onChange(null)}
        />
      </AdaptiveRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md},
  actions: {alignContent: 'stretch', flexWrap: 'wrap'},
});
