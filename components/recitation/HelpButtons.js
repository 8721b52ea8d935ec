import {memo} from 'react';

import {translate} from '../../logic/localization/translate';
import Button from '../buttons/Button';

function HelpButtons({onReveal, onHint}) {
  return (
    <>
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
        onPress={onHint}
      />
    </>
  );
}

export default memo(HelpButtons);
