import ChapterGrid from '../../components/inputs/ChapterGrid';
import {formatChapter} from '../../logic/bible/formatReference';

export default function ChapterChoices({book, onChoose}) {
  return (
    <ChapterGrid
      book={book}
      onSelect={chapter => onChoose(formatChapter({book, chapter}))}
      onBack={() => onChoose('')}
    />
  );
}
