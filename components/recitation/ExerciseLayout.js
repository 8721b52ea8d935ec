import {ScrollView, StyleSheet} from 'react-native';

import {useIsLargeText} from '../../styles/layoutHooks';
import {SPACING} from '../../styles/spacing';
import Button from '../buttons/Button';
import PageFooter from '../layout/PageFooter';
import PageScrollView from '../layout/PageScrollView';
import {useScrollProps} from '../layout/useScrollProps';

const CONTENT_STYLE = {gap: SPACING.md, paddingBottom: SPACING.md};

/**
 * Scrolling content above a footer: one Button with `buttonProps`, or `actions`,
 * which scroll with the content at large text sizes. With `fitsContent` the
 * footer follows short content directly.
 */
export default function ExerciseLayout({
  actions,
  buttonProps,
  fitsContent = false,
  children,
  ...scrollViewProps
}) {
  const scrollProps = useScrollProps(CONTENT_STYLE);
  const isLargeText = useIsLargeText();

  if (isLargeText && actions) {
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
      <PageFooter>{actions ?? <Button {...buttonProps} />}</PageFooter>
    </>
  );
}

const styles = StyleSheet.create({
  fitted: {flexGrow: 0},
});
