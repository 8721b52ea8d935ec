import {useMemo, useState} from 'react';

import {createPassageContent} from '../../logic/share/cardContent';
import {
  createCardExcerpt,
  getCardSegments,
  hasVerseNumbers,
  toggleSegment,
} from '../../logic/share/cardSegments';
import Composer from './Composer';
import SegmentPicker from './SegmentPicker';

/** The composer for a passage that is too long for one card. */
export default function LongPassageComposer({passage}) {
  const segments = useMemo(() => getCardSegments(passage), [passage]);
  const [selection, setSelection] = useState({
    verseStart: segments[0].n,
    verseEnd: segments[0].n,
  });
  const excerpt = createCardExcerpt(passage, segments, selection);

  return (
    <Composer content={createPassageContent(excerpt)}>
      <SegmentPicker
        kind={hasVerseNumbers(passage) ? 'verse' : 'sentence'}
        segments={segments}
        selection={selection}
        onPress={number =>
          setSelection(toggleSegment(selection, number, segments))
        }
      />
    </Composer>
  );
}
