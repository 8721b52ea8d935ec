import Notice from '../../components/cards/Notice';
import {getVerseCount} from '../../logic/bible/books';
import {describeOmittedVerses} from '../../logic/bible/describeOmittedVerses';
import {translate} from '../../logic/localization/translate';

/** Explains the verses that `passage` lacks, and offers the KJV, which skips no number. */
export default function OmissionNotice({passage, onSelectTranslation}) {
  const message = describeOmittedVerses(passage);
  if (!message) {
    return null;
  }
  const isInKjv = passage.verseEnd <= getVerseCount(passage, 'KJV');
  const kjvAction = {
    label: translate('passageError.readBuiltIn', {translation: 'KJV'}),
    onPress: () => onSelectTranslation('KJV'),
  };

  return <Notice message={message} action={isInKjv ? kjvAction : null} />;
}
