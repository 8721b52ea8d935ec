import {useMemo} from 'react';

import ListGroup from '../../components/cards/ListGroup';
import ListRow from '../../components/cards/ListRow';
import {summarizeChanges} from '../../logic/importers/plans/importChanges';
import {translate} from '../../logic/localization/translate';
import {ICONS_BY_RECORD_TYPE} from '../../styles/recordIcons';

const CHANGE_NAMES = ['added', 'updated', 'restored'];
const ICONS_BY_CATEGORY = {
  ...ICONS_BY_RECORD_TYPE,
  conflictCopy: 'difference',
  setting: 'settings',
  progress: 'insights',
};

function describeCounts(row) {
  return CHANGE_NAMES.filter(change => row[change] > 0)
    .map(change =>
      translate(`importSteps.changes.${change}`, {
        number: row[change].toLocaleString('en'),
      }),
    )
    .join('\n');
}

export default function ChangeSummary({changes}) {
  const rows = useMemo(() => summarizeChanges(changes), [changes]);
  return (
    <ListGroup>
      {rows.map(row => (
        <ListRow
          key={row.category}
          icon={ICONS_BY_CATEGORY[row.category]}
          label={translate(`importSteps.categories.${row.category}`)}
          value={describeCounts(row)}
        />
      ))}
    </ListGroup>
  );
}
