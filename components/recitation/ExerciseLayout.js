import {ScrollView, StyleSheet} from 'react-native';

import {useIsLargeText} from '../../styles/layoutHooks';
import {SPACING} from '../../styles/spacing';
import PageFooter from '../layout/PageFooter';
import PageScrollView from '../layout/PageScrollView';
import {useScrollProps} from '../layout/useScrollProps';

const CONTENT_STYLE = {gap: SPACING.md, paddingBottom: SPACING.md};

/**
 * Scrolling content with `actions` above the keyboard. With `fitsContent` they
 * follow short content directly. At large text sizes they scroll with it.
 */
export default function ExerciseLayout({
  actions,
  fitsContent = false,
  children,
  ...scrollViewProps
}) {
  const scrollProps = useScrollProps(CONTENT_STYLE);

  if (useIsLargeText()) {
    return (
      <PageScrollView {...scrollViewProps}>
        {children}
        {actions}
      </PageScrollView>
    );
  }
  return (
    <>
      <ScrollView
        style={fitsContent && styles.fitted}
        {...scrollProps}
        {...scrollViewProps}>
        {children}
      </ScrollView>
      <PageFooter>{actions}</PageFooter>
    </>
  );
}

const styles = StyleSheet.create({
  fitted: {flexGrow: 0},
});
