import {Platform} from 'react-native';
import {EnrichedTextInput} from 'react-native-enriched-html';

// The library's defaults also create numbered lists, links and mentions, which
// a journal entry does not store.
const TEXT_SHORTCUTS = [{trigger: '- ', style: 'unordered_list'}];
const MENTION_INDICATORS = [];

/** Takes the props and the ref of EnrichedTextInput. */
export default function RichTextInput({'aria-label': label, ...props}) {
  return (
    <EnrichedTextInput
      // The library's native component does not translate aria-label.
      accessibilityLabel={label}
      linkRegex={null}
      mentionIndicators={MENTION_INDICATORS}
      textShortcuts={TEXT_SHORTCUTS}
      // Without the normalizer, iOS pastes another app's HTML as plain text,
      // but Android pastes nothing.
      useHtmlNormalizer={Platform.OS === 'android'}
      {...props}
    />
  );
}
