import Button from '../../components/buttons/Button';
import TextField from '../../components/inputs/TextField';
import {useEditorForm} from '../../components/inputs/useEditorForm';
import Form from '../../components/layout/Form';
import {usePopups} from '../../components/popups/PopupContext';
import {useStores} from '../../data/AppContext';
import {savePerson} from '../../data/stores/personActions';
import {translate} from '../../logic/localization/translate';
import {PERSON_FORM_SCHEMA} from '../../logic/prayer/formSchemas';
import {
  createScheduleFields,
  getScheduleKind,
} from '../../logic/prayer/schedules';
import {TEXT_LIMITS} from '../../logic/records/textLimits';
import ScheduleField from './ScheduleField';

export default function PersonForm({personId, baseRecord}) {
  const stores = useStores();
  const {showToast} = usePopups();
  const isNewPerson = !personId;

  async function saveValues({name, requestText, scheduleKind, weekdays}) {
    const fields = {name, ...createScheduleFields(scheduleKind, weekdays)};
    await savePerson(stores, {id: personId, fields, baseRecord, requestText});
    if (isNewPerson) {
      showToast({message: translate('personEditorPage.added')});
    }
  }

  const form = useEditorForm({
    formSchema: PERSON_FORM_SCHEMA,
    initialValues: {
      name: baseRecord?.name ?? '',
      requestText: '',
      scheduleKind: baseRecord ? getScheduleKind(baseRecord) : 'daily',
      weekdays: baseRecord?.weekdays ?? [],
    },
    saveValues,
  });

  return (
    <Form
      footer={
        <Button label={translate('actions.save')} onPress={form.submitForm} />
      }>
      <TextField
        label={translate('personEditorPage.name')}
        hint={translate('personEditorPage.nameHint')}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={isNewPerson}
        returnKeyType={isNewPerson ? 'next' : 'done'}
        submitBehavior={isNewPerson ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={() => form.focusField('requestText')}
        characterLimit={TEXT_LIMITS.personName}
        {...form.getTextFieldProps('name')}
      />
      {isNewPerson && (
        <TextField
          multiline
          variant="reading"
          label={translate('personEditorPage.firstRequest')}
          placeholder={translate('requestEditorPage.textPlaceholder')}
          characterLimit={TEXT_LIMITS.requestText}
          {...form.getTextFieldProps('requestText')}
        />
      )}
      <ScheduleField
        scheduleKind={form.values.scheduleKind}
        weekdays={form.values.weekdays}
        error={form.errors.weekdays}
        onChange={form.updateValues}
      />
    </Form>
  );
}
