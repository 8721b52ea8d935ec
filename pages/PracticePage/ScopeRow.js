import ListRow from '../../components/cards/ListRow';
import {translate} from '../../logic/localization/translate';
import {getMemorizedVerses} from '../../logic/memorization/selectPracticeVerses';

/** Offers to practice the memorized ones among `verses`. `note` follows their count. */
export default function ScopeRow({icon, label, note, verses, onPress}) {
  const countText = translate('practicePage.verseCount', {
    count: getMemorizedVerses(verses).length,
  });
  return (
    <ListRow
      aria-label={`${label}, ${countText}`}
      accessibilityHint={note}
      icon={icon}
      label={label}
      description={note ? `${countText}, ${note}` : countText}
      onPress={onPress}
    />
  );
}
