import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import Button from '../../components/buttons/Button';
import IconButton from '../../components/buttons/IconButton';
import Column from '../../components/layout/Column';
import {getNextChapter, getPreviousChapter} from '../../logic/bible/books';
import {translate} from '../../logic/localization/translate';
import {useIsLargeText} from '../../styles/layoutHooks';
import {SPACING} from '../../styles/spacing';
import {useThemedStyles} from '../../styles/ThemeContext';

export default function ChapterBar({book, chapter, translationId}) {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const {bottom} = useSafeAreaInsets();
  const PickerButton = useIsLargeText() ? IconButton : Button;
  const previousChapter = getPreviousChapter({book, chapter});
  const nextChapter = getNextChapter({book, chapter});

  function openChapter(target) {
    navigation.replaceParams({...target, translation: translationId});
  }

  return (
    <Column style={[styles.bar, {paddingBottom: bottom + SPACING.xs}]}>
      <IconButton
        icon="chevron-left"
        variant="soft"
        label={translate('readerPage.previousChapter')}
        disabled={!previousChapter}
        onPress={() => openChapter(previousChapter)}
      />
      <PickerButton
        icon="menu-book"
        variant="text"
        label={translate('readerPage.goToChapter')}
        onPress={() =>
          navigation.navigate('ChapterPicker', {
            book,
            chapter,
            translation: translationId,
          })
        }
      />
      <IconButton
        icon="chevron-right"
        variant="soft"
        label={translate('readerPage.nextChapter')}
        disabled={!nextChapter}
        onPress={() => openChapter(nextChapter)}
      />
    </Column>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    bar: {
      alignItems: 'center',
      borderTopColor: colors.border,
      borderTopWidth: 1,
      flexDirection: 'row',
      justifyContent: 'space-between',
      paddingTop: SPACING.xs,
    },
  });
}
