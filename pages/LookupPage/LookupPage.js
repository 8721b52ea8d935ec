import {useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';

import SearchField from '../../components/inputs/SearchField';
import Column from '../../components/layout/Column';
import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import PageScrollView from '../../components/layout/PageScrollView';
import {useBibleSource} from '../../data/queries/useBibleSource';
import {formatChapter} from '../../logic/bible/formatReference';
import {resolveLookup} from '../../logic/bible/resolveLookup';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/spacing';
import TranslationButton from '../ReaderPage/TranslationButton';
import LookupChoices from './LookupChoices';
import VerseStep from './VerseStep';

/** The field's text is the whole state: the grids write a reference into it. */
export default function LookupPage({route}) {
  const callerRouteKey = route.params?.callerRouteKey;
  const [text, setText] = useState('');
  const [selectedTranslationId, setSelectedTranslationId] = useState(null);
  const {translation} = useBibleSource(selectedTranslationId);
  const lookup = resolveLookup(text, translation.id);

  function fillField(chosenText) {
    Keyboard.dismiss();
    setText(chosenText);
  }

  return (
    <Page avoidsKeyboard testID="lookupPage">
      <PageHeader isModal title={translate('lookupPage.title')}>
        <TranslationButton
          translation={translation}
          onSelect={setSelectedTranslationId}
        />
      </PageHeader>
      <Column style={styles.field}>
        <SearchField
          autoFocus
          autoCapitalize="words"
          label={translate('lookupPage.fieldLabel')}
          placeholder={translate('lookupPage.fieldPlaceholder')}
          value={text}
          onChangeText={setText}
        />
      </Column>
      {lookup.step === 'verse' ? (
        <VerseStep
          key={formatChapter(lookup.verseRange)}
          lookup={lookup}
          translationId={translation.id}
          callerRouteKey={callerRouteKey}
          onChoose={fillField}
          onSelectTranslation={setSelectedTranslationId}
        />
      ) : (
        <PageScrollView key={lookup.step}>
          <LookupChoices
            lookup={lookup}
            isPicker={Boolean(callerRouteKey)}
            onChoose={fillField}
          />
        </PageScrollView>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  field: {paddingBottom: SPACING.sm},
});
