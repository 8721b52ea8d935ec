import {useNavigation} from '@react-navigation/native';

import Button from '../../components/buttons/Button';
import ListGroup from '../../components/cards/ListGroup';
import DateTimeRow from '../../components/inputs/DateTimeRow';
import TextField from '../../components/inputs/TextField';
import {useEditorForm} from '../../components/inputs/useEditorForm';
import {usePopups} from '../../components/popups/PopupContext';
import Sheet from '../../components/popups/Sheet';
import {SHEET_INPUT_STYLE} from '../../components/popups/useFocusedInputScroll';
import AppText from '../../components/text/AppText';
import {useServices, useStores} from '../../data/AppContext';
import {useLocalDate} from '../../data/stores/clockStore';
import {saveAnswer} from '../../data/stores/prayerRequestActions';
import {translate} from '../../logic/localization/translate';
import {ANSWER_FORM_SCHEMA} from '../../logic/prayer/formSchemas';
import {TEXT_LIMITS} from '../../logic/records/textLimits';

export default function AnswerSheet({request, baseRecord}) {
  const navigation = useNavigation();
  const stores = useStores();
  const {DateTimeInput, haptics} = useServices();
  const {showToast} = usePopups();
  const localDate = useLocalDate();

  async function saveValues(fields) {
    await saveAnswer(stores, {id: request.id, fields, baseRecord});
    if (!baseRecord) {
      haptics.playSuccess();
      showToast({message: translate('markAnsweredPage.saved')});
    }
  }

  const form = useEditorForm({
    formSchema: ANSWER_FORM_SCHEMA,
    initialValues: {
      answerText: baseRecord?.answerText ?? '',
      answeredAt: baseRecord?.answeredAt ?? localDate,
    },
    saveValues,
    discardTitle: baseRecord
      ? undefined
      : translate('markAnsweredPage.discardTitle'),
  });

  return (
    <Sheet
      testID="markAnsweredPage"
      title={translate(
        baseRecord ? 'prayer.editAnswer' : 'prayer.markAnswered',
      )}
      footer={
        <Button label={translate('actions.save')} onPress={form.submitForm} />
      }
      onClose={navigation.goBack}>
      <AppText variant="excerpt" color="textMuted" numberOfLines={3}>
        {request.text}
      </AppText>
      <TextField
        multiline
        variant="reading"
        label={translate('markAnsweredPage.answerText')}
        placeholder={translate('markAnsweredPage.answerPlaceholder')}
        characterLimit={TEXT_LIMITS.answerText}
        style={SHEET_INPUT_STYLE}
        {...form.getTextFieldProps('answerText')}
      />
      <ListGroup>
        <DateTimeRow
          Input={DateTimeInput}
          mode="date"
          label={translate('markAnsweredPage.answeredAt')}
          value={form.values.answeredAt}
          maximumDate={localDate}
          onChange={answeredAt => form.updateValues({answeredAt})}
        />
      </ListGroup>
    </Sheet>
  );
}
