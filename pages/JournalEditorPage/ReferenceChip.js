import {useNavigation} from '@react-navigation/native';

import Chip from '../../components/buttons/Chip';
import {parseFormattedReference} from '../../logic/bible/parseFormattedReference';
import {translate} from '../../logic/localization/translate';

/** Opens `reference` in the reader. An imported reference may be invalid. */
export default function ReferenceChip({reference}) {
  const navigation = useNavigation();
  const verseRange = parseFormattedReference(reference);

  return (
    verseRange && (
      <Chip
        isHighlighted
        label={reference}
        aria-label={translate('journalPage.openReference', {reference})}
        onPress={() => navigation.navigate('Reader', verseRange)}
      />
    )
  );
}
