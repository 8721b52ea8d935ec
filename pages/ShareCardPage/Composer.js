import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import Button from '../../components/buttons/Button';
import PageFooter from '../../components/layout/PageFooter';
import PageScrollView from '../../components/layout/PageScrollView';
import {useIsNarrow} from '../../components/layout/useIsNarrow';
import {translate} from '../../logic/localization/translate';
import {useIsLargeText} from '../../styles/layoutHooks';
import {SPACING} from '../../styles/spacing';
import {useTheme} from '../../styles/ThemeContext';
import CardPreview from './CardPreview';
import CardThemePicker from './CardThemePicker';
import {useCardActions} from './useCardActions';

/** The card, its theme and its actions. `children` are the controls for its content. */
export default function Composer({content, children}) {
  const appTheme = useTheme();
  const [selectedTheme, setSelectedTheme] = useState(null);
  const cardTheme = selectedTheme ?? appTheme;
  const {cardRef, saveImage, shareImage, shareText} = useCardActions(content);
  const isLargeText = useIsLargeText();
  const hasIcons = !useIsNarrow();

  const saveProps = {
    variant: 'soft',
    icon: hasIcons && 'download',
    label: translate('shareCardPage.saveToPhotos'),
    onPress: saveImage,
  };

  return (
    <>
      <PageScrollView>
        <CardPreview
          cardRef={cardRef}
          content={content}
          theme={cardTheme}
          isCompact={Boolean(children)}
        />
        {children}
        <CardThemePicker theme={cardTheme} onChange={setSelectedTheme} />
        {isLargeText && <Button {...saveProps} />}
        <Button
          isCompact
          variant="text"
          icon="notes"
          label={translate('shareCardPage.shareAsText')}
          onPress={shareText}
        />
      </PageScrollView>
      <PageFooter>
        <View style={styles.row}>
          {!isLargeText && <Button {...saveProps} style={styles.saveButton} />}
          <Button
            icon={hasIcons && 'ios-share'}
            label={translate('actions.share')}
            onPress={shareImage}
            style={styles.shareButton}
          />
        </View>
      </PageFooter>
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.md},
  saveButton: {flexGrow: 1, flexShrink: 1},
  shareButton: {flexGrow: 2},
});
