import Notice from '../../components/cards/Notice';
import {useBibleSource} from '../../data/queries/useBibleSource';
import {translate} from '../../logic/localization/translate';
import {truncateAtWord} from '../../logic/text/truncateAtWord';

const MAX_COLUMN_NAME_LENGTH = 24;

function quoteColumnName(name) {
  return translate('importSteps.columnName', {
    name: truncateAtWord(name, MAX_COLUMN_NAME_LENGTH),
  });
}

/** States how the imported items will differ from their source. */
export default function PreviewNotices({plan}) {
  const {substitutedCount, omittedColumnNames, omittedMediaCount} = plan;
  const translation = useBibleSource().translation.id;
  return (
    <>
      {substitutedCount > 0 && (
        <Notice
          message={translate('importSteps.substituted', {
            count: substitutedCount,
            translation,
          })}
        />
      )}
      {omittedColumnNames.length > 0 && (
        <Notice
          icon="view-column"
          message={translate('importSteps.omittedColumns', {
            count: omittedColumnNames.length,
            names: omittedColumnNames.map(quoteColumnName).join(', '),
          })}
        />
      )}
      {omittedMediaCount > 0 && (
        <Notice
          icon="hide-image"
          message={translate('importSteps.omittedMedia', {
            count: omittedMediaCount,
          })}
        />
      )}
    </>
  );
}
