import Button from '../../components/buttons/Button';
import Notice from '../../components/cards/Notice';
import PageFooter from '../../components/layout/PageFooter';
import PageScrollView from '../../components/layout/PageScrollView';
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
  const canKeepBoth = keepBothMode === 'joined' || keepBothMode === 'separate';

  return (
    <>
      <PageScrollView>
        <AppText role="heading" variant="headline">
          {title}
        </AppText>
        <AppText variant="subtitle" color="textMuted">
          {translate('conflictPage.message')}
        </AppText>
        {keepBothMode === 'tooLong' && (
          <Notice message={translate('conflictPage.keepBothModes.tooLong')} />
        )}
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
        {canKeepBoth && (
          <AppText variant="caption" color="textMuted" align="center">
            {translate(`conflictPage.keepBothModes.${keepBothMode}`)}
          </AppText>
        )}
      </PageScrollView>
      {canKeepBoth && (
        <PageFooter>
          <Button
            label={translate('conflictPage.keepBoth')}
            onPress={() => onResolve(createKeepBothEdits(conflict))}
          />
        </PageFooter>
      )}
    </>
  );
}
