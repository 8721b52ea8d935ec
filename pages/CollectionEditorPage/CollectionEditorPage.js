import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import Button from '../../components/buttons/Button';
import TextField from '../../components/inputs/TextField';
import {useEditorForm} from '../../components/inputs/useEditorForm';
import Sheet from '../../components/popups/Sheet';
import {useStores} from '../../data/AppContext';
import {
  createCollection,
  renameCollection,
} from '../../data/stores/collectionActions';
import {translate} from '../../logic/localization/translate';
import {createRandomId} from '../../logic/records/recordIds';
import {TEXT_LIMITS} from '../../logic/records/textLimits';
import {COLLECTION_FORM_SCHEMA} from '../../logic/verses/verseFormSchemas';

/** Renames `params.collectionRecord`, or creates a collection of `params.verseIds`. */
export default function CollectionEditorPage({route}) {
  const navigation = useNavigation();
  const stores = useStores();
  const {collectionRecord, verseIds = []} = route.params ?? {};
  const [collectionId] = useState(createRandomId);
  const isNewAndEmpty = !collectionRecord && verseIds.length === 0;
  const form = useEditorForm({
    formSchema: COLLECTION_FORM_SCHEMA,
    initialValues: {name: collectionRecord?.name ?? ''},
    saveValues: ({name}) =>
      collectionRecord
        ? renameCollection(stores, collectionRecord, name)
        : createCollection(stores, {collectionId, name, verseIds}),
    navigateAfterSave: () =>
      isNewAndEmpty
        ? navigation.replace('Collection', {collectionId})
        : navigation.goBack(),
  });

  return (
    <Sheet
      testID="collectionEditorPage"
      title={translate(
        collectionRecord
          ? 'collectionEditorPage.renameTitle'
          : 'collectionsPage.create',
      )}
      footer={
        <Button label={translate('actions.save')} onPress={form.submitForm} />
      }
      onClose={navigation.goBack}>
      <TextField
        autoFocus
        label={translate('collectionEditorPage.name')}
        placeholder={translate('collectionEditorPage.namePlaceholder')}
        characterLimit={TEXT_LIMITS.collectionName}
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
        {...form.getTextFieldProps('name')}
      />
    </Sheet>
  );
}
