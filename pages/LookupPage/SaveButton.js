import Button from '../../components/buttons/Button';
import {translate} from '../../logic/localization/translate';
import {usePassageActions} from '../ReaderPage/usePassageActions';

export default function SaveButton({passage, style}) {
  const {isSaved, savePassage} = usePassageActions(passage, 'lookup');
  return (
    <Button
      variant="soft"
      label={translate(isSaved ? 'verseActions.saved' : 'verseActions.save')}
      disabled={isSaved}
      onPress={savePassage}
      style={style}
    />
  );
}
