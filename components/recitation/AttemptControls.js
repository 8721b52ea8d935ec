import {translate} from '../../logic/localization/translate';
import Button from '../buttons/Button';
import AdaptiveRow from '../layout/AdaptiveRow';
import {useAttempt} from './AttemptContext';
import WordCount from './WordCount';

export default function AttemptControls({onReveal}) {
  const {showHint} = useAttempt();
  return (
    <AdaptiveRow>
      <WordCount />
      {onReveal && (
        <Button
          isCompact
          variant="text"
          label={translate('recitation.reveal')}
          onPress={onReveal}
        />
      )}
      <Button
        isCompact
        variant="soft"
        icon="lightbulb"
        label={translate('recitation.hint')}
        onPress={showHint}
      />
    </AdaptiveRow>
  );
}
