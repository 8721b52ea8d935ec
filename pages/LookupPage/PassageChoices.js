import ListGroup from '../../components/cards/ListGroup';
import ListRow from '../../components/cards/ListRow';
import {formatReference} from '../../logic/bible/formatReference';

export default function PassageChoices({
  title,
  footnote,
  verseRanges,
  onChoose,
}) {
  return (
    <ListGroup title={title} footnote={footnote}>
      {verseRanges.map(formatReference).map(reference => (
        <ListRow
          key={reference}
          label={reference}
          onPress={() => onChoose(reference)}
        />
      ))}
    </ListGroup>
  );
}
