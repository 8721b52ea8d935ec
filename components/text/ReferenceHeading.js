import {useIsLargeText} from '../../styles/layoutHooks';
import AppText from './AppText';

/** A reference, followed by `translation` if one is given. */
export default function ReferenceHeading({
  reference,
  translation,
  translationColor = 'textMuted',
}) {
  // Large text often wraps here, and a line must not start with the dot.
  const separator = useIsLargeText() ? ' ' : '\u00a0· ';
  return (
    <AppText variant="reference">
      {reference}
      {Boolean(translation) && (
        <AppText variant="translation" color={translationColor}>
          {separator + translation}
        </AppText>
      )}
    </AppText>
  );
}
