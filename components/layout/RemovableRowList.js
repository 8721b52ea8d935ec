import {useEffect, useState} from 'react';

import {TIMINGS, useReduceMotion} from '../../styles/motion';
import ExitingRow from './ExitingRow';
import PageList from './PageList';

/** A PageList that, when `data` loses one item, keeps its row until it has animated out. */
export default function RemovableRowList({data, renderItem, ...listProps}) {
  const isMotionReduced = useReduceMotion();
  const [renderedData, setRenderedData] = useState(data);
  const hasExitingRow =
    !isMotionReduced && data.length === renderedData.length - 1;

  if (data !== renderedData && !hasExitingRow) {
    setRenderedData(data);
  }

  useEffect(() => {
    if (hasExitingRow) {
      const timeoutId = setTimeout(
        () => setRenderedData(data),
        TIMINGS.standard.duration,
      );
      return () => clearTimeout(timeoutId);
    }
  }, [data, hasExitingRow]);

  function renderDuringExit(itemInfo) {
    const {keyExtractor} = listProps;
    const key = keyExtractor(itemInfo.item);
    const row = renderItem(itemInfo);
    const isRemoved = !data.some(item => keyExtractor(item) === key);
    return isRemoved ? <ExitingRow>{row}</ExitingRow> : row;
  }

  return (
    <PageList
      data={renderedData}
      renderItem={hasExitingRow ? renderDuringExit : renderItem}
      {...listProps}
    />
  );
}
