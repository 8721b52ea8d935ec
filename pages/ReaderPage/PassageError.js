import {StyleSheet, View} from 'react-native';

import Button from '../../components/buttons/Button';
import Card from '../../components/cards/Card';
import AdaptiveRow from '../../components/layout/AdaptiveRow';
import AppText from '../../components/text/AppText';
import IconTile from '../../components/text/IconTile';
import {useAnnouncement} from '../../components/text/useAnnouncement';
import {useServices} from '../../data/AppContext';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/spacing';

const MESSAGE_KEYS_BY_CODE = {
  offline: 'passageError.offline',
  timeout: 'passageError.timeout',
  notFound: 'passageError.notFound',
  omittedVerse: 'passageError.notFound',
};

/** Explains a failed passage `query`, with Try Again and a built-in translation. */
export default function PassageError({
  title = translate('passageError.title'),
  query,
  onSelectTranslation,
}) {
  const {bibleSources} = useServices();
  const {translation} = bibleSources.find(
    source => source.translation.isBuiltIn,
  );
  const messageKey =
    MESSAGE_KEYS_BY_CODE[query.error.code] ?? 'passageError.unavailable';
  useAnnouncement(title);

  return (
    <Card testID="passageError" style={styles.card}>
      <AdaptiveRow gap={SPACING.md}>
        <IconTile name="cloud-off" size={44} />
        <View style={styles.text}>
          <AppText role="heading" variant="section">
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {translate(messageKey)}
          </AppText>
        </View>
      </AdaptiveRow>
      <View style={styles.actions}>
        <Button
          isCompact
          label={translate('actions.tryAgain')}
          onPress={() => query.refetch()}
          style={styles.action}
        />
        <Button
          isCompact
          variant="soft"
          label={translate('passageError.readBuiltIn', {
            translation: translation.id,
          })}
          onPress={() => onSelectTranslation(translation.id)}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.lg},
  text: {flexShrink: 1, gap: SPACING.xs},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  action: {flexGrow: 1},
});
