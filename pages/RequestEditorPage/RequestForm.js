import Button from '../../components/buttons/Button';
import TextField from '../../components/inputs/TextField';
import {useEditorForm} from '../../components/inputs/useEditorForm';
import Form from '../../components/layout/Form';
import {usePopups} from '../../components/popups/PopupContext';
import {useConfirmedDeletion} from '../../components/popups/useConfirmedDeletion';
import {useStores} from '../../data/AppContext';
import {
  deleteRequest,
  saveRequest,
} from '../../data/stores/prayerRequestActions';
import {translate} from '../../logic/localization/translate';
import {REQUEST_FORM_SCHEMA} from '../../logic/prayer/formSchemas';
import {TEXT_LIMITS} from '../../logic/records/textLimits';
import PassageField from './PassageField';
import PersonField from './PersonField';

export default function RequestForm({baseRecord, people, initialPersonId}) {
  const stores = useStores();
  const {showToast} = usePopups();
  const confirmDeletion = useConfirmedDeletion();
  const initialPerson = people.find(person => person.id === initialPersonId);

  async function saveValues({personName, notes, ...fields}) {
    await saveRequest(stores, {
      id: baseRecord?.id,
      fields: {...fields, notes: notes || null},
      baseRecord,
      personName,
    });
    if (!baseRecord) {
      showToast({message: translate('requestEditorPage.added')});
    }
  }

  const form = useEditorForm({
    formSchema: REQUEST_FORM_SCHEMA,
    initialValues: {
      personId: initialPerson?.id ?? null,
      personName: initialPerson?.name ?? '',
      text: baseRecord?.text ?? '',
      notes: baseRecord?.notes ?? '',
      passage: baseRecord?.passage ?? null,
    },
    saveValues,
  });

  async function handleDelete() {
    const isDeleted = await confirmDeletion({
      title: translate('prayer.deleteRequestTitle'),
      deleteItem: () => deleteRequest(stores, baseRecord.id),
    });
    if (isDeleted) {
      form.leaveScreen();
    }
  }

  return (
    <Form
      footer={
        <Button label={translate('actions.save')} onPress={form.submitForm} />
      }>
      <PersonField
        people={people}
        personId={form.values.personId}
        {...form.getTextFieldProps('personName')}
        autoFocus={!initialPerson}
        onChange={form.updateValues}
        onSubmit={() => form.focusField('text')}
      />
      <TextField
        multiline
        variant="reading"
        label={translate('requestEditorPage.text')}
        placeholder={translate('requestEditorPage.textPlaceholder')}
        characterLimit={TEXT_LIMITS.requestText}
        autoFocus={Boolean(initialPerson) && !baseRecord}
        {...form.getTextFieldProps('text')}
      />
      <TextField
        multiline
        label={translate('requestEditorPage.notes')}
        hint={translate('requestEditorPage.notesHint')}
        characterLimit={TEXT_LIMITS.requestNotes}
        {...form.getTextFieldProps('notes')}
      />
      <PassageField
        passage={form.values.passage}
        onChange={passage => form.updateValues({passage})}
      />
      {baseRecord && (
        <Button
          variant="dangerText"
          icon="delete-outline"
          label={translate('requestEditorPage.delete')}
          onPress={handleDelete}
        />
      )}
    </Form>
  );
}
