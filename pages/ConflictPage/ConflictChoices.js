import Button from '../../components/buttons/Button';
import AppText from '../../components/text/AppText';
import {translate} from '../../logic/localization/translate';
import {
  createKeepBothEdits,
  createKeepCurrentEdits,
  createKeepOtherEdits,
  getKeepBothMode,
} from '../../logic/records/conflicts';
import {describeRecord} from '../../logic/records/describeRecord';
import VersionCard from './VersionCard';

/** Calls `onResolve` with the edits for the user's choice. */
export default function ConflictChoices({conflict, onResolve}) {
  const {conflictCopy, currentRecord} = conflict;
  const {title, text: otherText} = describeRecord(conflictCopy);
  const currentText = currentRecord ? describeRecord(currentRecord).text : '';
  const keepBothMode = getKeepBothMode(conflict);

  return (
    <>
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      <AppText color="textMuted">{translate('conflictPage.message')}</AppText>
      <VersionCard
        title={translate('conflictPage.currentVersion')}
        timestamp={currentRecord?.updatedAt}
        text={currentText}
        otherText={otherText}
        isDeleted={!currentRecord}
        action={{
          label: translate(
            currentRecord
              ? 'conflictPage.keepCurrent'
              : 'conflictPage.keepDeleted',
          ),
          onPress: () => onResolve(createKeepCurrentEdits(conflict)),
        }}
      />
      <VersionCard
        title={translate('conflictPage.otherVersion')}
        timestamp={conflictCopy.createdAt}
        text={otherText}
        otherText={currentText}
        action={{
          label: translate('conflictPage.keepOther'),
          onPress: () => onResolve(createKeepOtherEdits(conflict)),
        }}
      />
      {keepBothMode && (
        <>
          <Button
            label={translate('conflictPage.keepBoth')}
            disabled={keepBothMode === 'tooLong'}
            onPress={() => onResolve(createKeepBothEdits(conflict))}
          />
          <AppText variant="caption" color="textMuted" align="center">
            {translate(`conflictPage.keepBothModes.${keepBothMode}`)}
          </AppText>
        </>
      )}
    </>
  );
}
