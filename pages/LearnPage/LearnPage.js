import Button from '../../components/buttons/Button';
import EmptyState from '../../components/layout/EmptyState';
import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import PageScrollView from '../../components/layout/PageScrollView';
import SkeletonCards from '../../components/layout/SkeletonCards';
import {useMemoryVerse} from '../../data/stores/verseHooks';
import {translate} from '../../logic/localization/translate';
import {hasWords} from '../../logic/memorization/splitWords';
import LearnSession from './LearnSession';

export default function LearnPage({route, navigation}) {
  const memoryVerse = useMemoryVerse(route.params.verseId);
  const emptyReason = memoryVerse ? 'noWords' : 'missingVerse';

  return (
    <Page avoidsKeyboard testID="learnPage">
      {memoryVerse && hasWords(memoryVerse.text) ? (
        <LearnSession key={memoryVerse.id} memoryVerse={memoryVerse} />
      ) : (
        <>
          <PageHeader isModal title={translate('learnPage.title')} />
          <PageScrollView>
            {memoryVerse === undefined ? (
              <SkeletonCards cardCount={1} lineCount={5} />
            ) : (
              <EmptyState
                title={translate(`learnPage.${emptyReason}.title`)}
                message={translate(`learnPage.${emptyReason}.message`)}>
                <Button
                  label={translate('actions.done')}
                  onPress={navigation.goBack}
                />
              </EmptyState>
            )}
          </PageScrollView>
        </>
      )}
    </Page>
  );
}
