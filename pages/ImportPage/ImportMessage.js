import Button from '../../components/buttons/Button';
import EmptyState from '../../components/layout/EmptyState';
import PageScrollView from '../../components/layout/PageScrollView';
import IconTile from '../../components/text/IconTile';
import {useAnnouncement} from '../../components/text/useAnnouncement';
import {describeImportError} from '../../logic/importers/describeImportError';
import {translate} from '../../logic/localization/translate';

export default function ImportRejection({error, restartAction}) {
  const {title, message} = describeImportError(error);
  useAnnouncement(title);
  return (
    <PageScrollView>
      <EmptyState
        artwork={<IconTile name="error-outline" size={64} isDestructive />}
        title={title}
        message={`${message} ${translate('importSteps.nothingChanged')}`}>
        <Button {...restartAction} />
      </EmptyState>
    </PageScrollView>
  );
}
