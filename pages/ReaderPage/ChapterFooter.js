import {Linking, StyleSheet, View} from 'react-native';

import Button from '../../components/buttons/Button';
import Notice from '../../components/cards/Notice';
import {useAction} from '../../components/popups/useAction';
import AppText from '../../components/text/AppText';
import {useBibleSource} from '../../data/queries/useBibleSource';
import {describeOmittedVerses} from '../../logic/bible/describeOmittedVerses';
import {getOnlineChapterUrl} from '../../logic/bible/getOnlineChapterUrl';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/spacing';

export default function ChapterFooter({chapterPassage}) {
  const runAction = useAction();
  const {translation} = useBibleSource(chapterPassage.translation);
  const omissionNote = describeOmittedVerses(chapterPassage);

  function openOnlineChapter() {
    const url = getOnlineChapterUrl(chapterPassage, translation.id);
    return runAction(
      () => Linking.openURL(url),
      translate('readerPage.browserFailed'),
    );
  }

  return (
    <View style={styles.footer}>
      {omissionNote && <Notice message={omissionNote} />}
      <Button
        isCompact
        variant="soft"
        icon="open-in-new"
        label={translate('readerPage.readOnline')}
        onPress={openOnlineChapter}
        style={styles.button}
      />
      <AppText variant="caption" color="textMuted" align="center">
        {translation.notice}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {gap: SPACING.lg, paddingTop: SPACING.xxl},
  button: {alignSelf: 'center'},
});
