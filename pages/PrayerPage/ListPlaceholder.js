import EmptyState from '../../components/layout/EmptyState';
import PageScrollView from '../../components/layout/PageScrollView';
import SkeletonCards from '../../components/layout/SkeletonCards';
import {translate} from '../../logic/localization/translate';

/** The loading or empty state of a segment. `children` are the empty state's Buttons. */
export default function ListPlaceholder({
  header,
  isLoading,
  skeleton = <SkeletonCards />,
  segment,
  children,
}) {
  return (
    <PageScrollView>
      {header}
      {isLoading ? (
        skeleton
      ) : (
        <EmptyState
          title={translate(`prayerPage.empty.${segment}.title`)}
          message={translate(`prayerPage.empty.${segment}.message`)}>
          {children}
        </EmptyState>
      )}
    </PageScrollView>
  );
}
