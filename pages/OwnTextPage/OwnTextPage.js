import {useNavigation} from '@react-navigation/native';

import Button from '../../components/buttons/Button';
import Notice from '../../components/cards/Notice';
import TextField from '../../components/inputs/TextField';
import {useEditorForm} from '../../components/inputs/useEditorForm';
import Form from '../../components/layout/Form';
import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import AppText from '../../components/text/AppText';
import {useStores} from '../../data/AppContext';
import {replaceVerseWording} from '../../data/stores/replaceVerseWording';
import {saveMemoryVerse} from '../../data/stores/verseActions';
import {formatReference} from '../../logic/bible/formatReference';
import {translate} from '../../logic/localization/translate';
import {TEXT_LIMITS} from '../../logic/records/textLimits';
import {createMemoryVerseId} from '../../logic/verses/memoryVerses';
import {OWN_TEXT_FORM_SCHEMA} from '../../logic/verses/verseFormSchemas';

function createInitialValues({verseRange, replacedVerse}) {
  const {translation = '', text = ''} = replacedVerse?.isOwnText
    ? replacedVerse
    : {};
  return {
    reference: formatReference(verseRange),
    translation,
    text,
  };
}

/** Route params: `verseRange`, and the saved `replacedVerse`, if any. */
export default function OwnTextPage({route: {params}}) {
  const navigation = useNavigation();
  const stores = useStores();
  const {replacedVerse} = params;
  // Another reference would take over the progress of a verse from the Bible.
  const isReferenceFixed = Boolean(replacedVerse) && !replacedVerse.isOwnText;
  const form = useEditorForm({
    formSchema: OWN_TEXT_FORM_SCHEMA,
    initialValues: createInitialValues(params),
    saveValues: passage =>
      replacedVerse
        ? replaceVerseWording(stores, replacedVerse, passage)
        : saveMemoryVerse(stores, passage, 'lookup'),
    navigateAfterSave: passage =>
      navigation.popTo('VerseDetail', {verseId: createMemoryVerseId(passage)}),
  });

  return (
    <Page testID="ownTextPage">
      <PageHeader isModal title={translate('ownTextPage.title')} />
      <Form
        footer={
          <Button label={translate('actions.save')} onPress={form.submitForm} />
        }>
        {isReferenceFixed && (
          <AppText role="heading" variant="headline">
            {replacedVerse.reference}
          </AppText>
        )}
        <AppText variant="subtitle" color="textMuted">
          {translate('ownTextPage.introduction')}
        </AppText>
        {!isReferenceFixed && (
          <TextField
            label={translate('ownTextPage.reference')}
            placeholder={translate('ownTextPage.referencePlaceholder')}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.focusField('translation')}
            {...form.getTextFieldProps('reference')}
          />
        )}
        <TextField
          label={translate('ownTextPage.translation')}
          placeholder={translate('ownTextPage.translationPlaceholder')}
          autoCapitalize="characters"
          autoCorrect={false}
          characterLimit={TEXT_LIMITS.translationLabel}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.focusField('text')}
          {...form.getTextFieldProps('translation')}
        />
        <TextField
          multiline
          variant="reading"
          label={translate('ownTextPage.text')}
          hint={translate('ownTextPage.textHint')}
          characterLimit={TEXT_LIMITS.verseText}
          {...form.getTextFieldProps('text')}
        />
        {replacedVerse && (
          <Notice message={translate('ownTextPage.replaceNote')} />
        )}
      </Form>
    </Page>
  );
}
