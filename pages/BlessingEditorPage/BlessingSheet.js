import {useNavigation} from '@react-navigation/native';

import Button from '../../components/buttons/Button';
import ListGroup from '../../components/cards/ListGroup';
import ListRow from '../../components/cards/ListRow';
import DateTimeRow from '../../components/inputs/DateTimeRow';
import TextField from '../../components/inputs/TextField';
import {useEditorForm} from '../../components/inputs/useEditorForm';
import Sheet from '../../components/popups/Sheet';
import {useConfirmedDeletion} from '../../components/popups/useConfirmedDeletion';
import {SHEET_INPUT_STYLE} from '../../components/popups/useFocusedInputScroll';
import {useServices, useStores} from '../../data/AppContext';
import {deleteBlessing, saveBlessing} from '../../data/stores/blessingActions';
import {useLocalDate} from '../../data/stores/clockStore';
import {translate} from '../../logic/localization/translate';
import {BLESSING_FORM_SCHEMA} from '../../logic/prayer/formSchemas';
import {TEXT_LIMITS} from '../../logic/records/textLimits';

export default function BlessingSheet({baseRecord}) {
  const navigation = useNavigation();
  const stores = useStores();
  const {DateTimeInput} = useServices();
  const confirmDeletion = useConfirmedDeletion();
  const localDate = useLocalDate();
  const form = useEditorForm({
    formSchema: BLESSING_FORM_SCHEMA,
    initialValues: {
      text: baseRecord?.text ?? '',
      date: baseRecord?.date ?? localDate,
    },
    saveValues: fields =>
      saveBlessing(stores, {id: baseRecord?.id, fields, baseRecord}),
  });

  async function handleDelete() {
    const isDeleted = await confirmDeletion({
      title: translate('blessingEditorPage.deleteTitle'),
      deleteItem: () => deleteBlessing(stores, baseRecord.id),
    });
    if (isDeleted) {
      form.leaveScreen();
    }
  }

  return (
    <Sheet
      testID="blessingEditorPage"
      title={translate(
        baseRecord
          ? 'blessingEditorPage.editTitle'
          : 'blessingEditorPage.newTitle',
      )}
      footer={
        <Button label={translate('actions.save')} onPress={form.submitForm} />
      }
      onClose={navigation.goBack}>
      <TextField
        multiline
        variant="reading"
        label={translate('blessingEditorPage.text')}
        autoFocus={!baseRecord}
        characterLimit={TEXT_LIMITS.blessingText}
        style={SHEET_INPUT_STYLE}
        {...form.getTextFieldProps('text')}
      />
      <ListGroup>
        <DateTimeRow
          Input={DateTimeInput}
          mode="date"
          label={translate('blessingEditorPage.date')}
          value={form.values.date}
          maximumDate={localDate}
          onChange={date => form.updateValues({date})}
        />
        {baseRecord && (
          <ListRow
            isDestructive
            icon="delete-outline"
            label={translate('blessingEditorPage.delete')}
            trailing={null}
            onPress={handleDelete}
          />
        )}
      </ListGroup>
    </Sheet>
  );
}
