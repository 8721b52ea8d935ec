import {StyleSheet} from 'react-native';

import {useIsLargeText} from '../../styles/layoutHooks';
import {SPACING} from '../../styles/spacing';
import Button from '../buttons/Button';
import AdaptiveRow from '../layout/AdaptiveRow';

/** Buttons of equal width. `buttons` holds the props of each. */
export default function ButtonRow({buttons}) {
  const isLargeText = useIsLargeText();
  return (
    <AdaptiveRow gap={SPACING.md}>
      {buttons.map((buttonProps, index) => (
        <Button
          key={index}
          style={!isLargeText && styles.button}
          {...buttonProps}
        />
      ))}
    </AdaptiveRow>
  );
}

const styles = StyleSheet.create({
  button: {flex: 1},
});
