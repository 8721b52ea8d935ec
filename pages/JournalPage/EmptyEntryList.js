import Button from '../../components/buttons/Button';
import Notice from '../../components/cards/Notice';
import EmptyState from '../../components/layout/EmptyState';
import SkeletonCards from '../../components/layout/SkeletonCards';
import {translate} from '../../logic/localization/translate';

export default function EmptyEntryList({isLoading, isCurrentMonth, onWrite}) {
  if (isLoading) {
    return <SkeletonCards />;
  }
  if (!isCurrentMonth) {
    return <Notice message={translate('journalPage.noEarlierEntries')} />;
  }
  return (
    <EmptyState
      title={translate('journalPage.emptyTitle')}
      message={translate('journalPage.emptyMessage')}>
      <Button label={translate('journalPage.startWriting')} onPress={onWrite} />
    </EmptyState>
  );
}
