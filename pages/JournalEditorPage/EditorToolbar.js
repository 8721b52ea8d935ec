import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import Button from '../../components/buttons/Button';
import IconButton from '../../components/buttons/IconButton';
import {translate} from '../../logic/localization/translate';
import {useColumnPadding} from '../../styles/layoutHooks';
import {MIN_TARGET_SIZE, RADII, SPACING} from '../../styles/spacing';
import {useThemedStyles} from '../../styles/ThemeContext';

// `name` is a key of the input's onChangeState event; `command` is a method of its ref.
const FORMATS = [
  {name: 'bold', icon: 'format-bold', command: 'toggleBold'},
  {name: 'italic', icon: 'format-italic', command: 'toggleItalic'},
  {name: 'underline', icon: 'format-underlined', command: 'toggleUnderline'},
  {
    name: 'unorderedList',
    icon: 'format-list-bulleted',
    command: 'toggleUnorderedList',
  },
  {name: 'h1', icon: 'title', command: 'toggleH1'},
];
const LABELLED_BUTTON_WIDTH = 150;

export default function EditorToolbar({formatState, onCommand, onInsertVerse}) {
  const styles = useThemedStyles(createStyles);
  const {width, fontScale} = useWindowDimensions();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.sm;
  const paddingHorizontal = useColumnPadding() - SPACING.md;
  const freeWidth =
    width - 2 * paddingHorizontal - FORMATS.length * MIN_TARGET_SIZE;
  const insertButtonProps = {
    icon: 'menu-book',
    variant: 'soft',
    label: translate('journalEditorPage.insertVerse'),
    onPress: onInsertVerse,
    style: styles.insertButton,
  };

  return (
    <View style={[styles.toolbar, {paddingBottom, paddingHorizontal}]}>
      {FORMATS.map(({name, icon, command}) => {
        const {isActive = false, isBlocking} = formatState?.[name] ?? {};
        return (
          <IconButton
            key={name}
            role="switch"
            aria-checked={isActive}
            icon={icon}
            label={translate(`journalEditorPage.formats.${name}`)}
            variant={isActive ? 'soft' : 'plain'}
            disabled={isBlocking}
            onPress={() => onCommand(command)}
            style={styles.formatButton}
          />
        );
      })}
      {freeWidth >= LABELLED_BUTTON_WIDTH * fontScale ? (
        <Button isCompact {...insertButtonProps} />
      ) : (
        <IconButton {...insertButtonProps} />
      )}
    </View>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    toolbar: {
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderTopColor: colors.border,
      borderTopWidth: 1,
      flexDirection: 'row',
      paddingTop: SPACING.sm,
    },
    formatButton: {borderRadius: RADII.medium},
    insertButton: {flexShrink: 1, marginLeft: 'auto'},
  });
}
