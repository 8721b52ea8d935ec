import {useMemo} from 'react';

import Button from '../../components/buttons/Button';
import PageFooter from '../../components/layout/PageFooter';
import PageList from '../../components/layout/PageList';
import {translate} from '../../logic/localization/translate';
import PreviewHeader from './PreviewHeader';
import PreviewRow from './PreviewRow';

function describeSkippedRow({rowNumber, label, reason}) {
  const position =
    rowNumber && translate('importSteps.skippedRow', {rowNumber});
  const title = [position, label].filter(Boolean).join(' · ');
  return {title: title || translate('importSteps.untitledItem'), reason};
}

function createSection(headingKey, items) {
  const heading = translate(headingKey, {count: items.length});
  return items.map((item, index) => ({
    ...item,
    heading,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
}

// Only the items of another app have a title: how they were read is worth checking.
function createRows({skippedRows, changes}) {
  return [
    ...createSection(
      'importSteps.skippedHeading',
      skippedRows.map(describeSkippedRow),
    ),
    ...createSection(
      'importSteps.itemsHeading',
      changes.filter(change => change.title),
    ),
  ];
}

function renderRow({item}) {
  return <PreviewRow row={item} />;
}

export default function ImportPreview({flow, restartAction}) {
  const {plan} = flow.state;
  const rows = useMemo(() => createRows(plan), [plan]);
  return (
    <>
      <PageList
        data={rows}
        renderItem={renderRow}
        ListHeaderComponent={<PreviewHeader flow={flow} />}
      />
      <PageFooter>
        {plan.changes.length > 0 ? (
          <Button
            label={translate('importSteps.import')}
            onPress={flow.confirmImport}
          />
        ) : (
          <Button {...restartAction} />
        )}
      </PageFooter>
    </>
  );
}
