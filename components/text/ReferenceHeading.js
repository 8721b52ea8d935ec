import AppText from './AppText';

/** A reference, followed by `translation` if one is given. */
export default function ReferenceHeading({reference, translation}) {
  return (
    <AppText variant="bodyStrong">
      {reference}
      {Boolean(translation) && (
        <AppText variant="caption" color="textMuted">
          {` ·\u00a0${translation}`}
        </AppText>
      )}
    </AppText>
  );
}
