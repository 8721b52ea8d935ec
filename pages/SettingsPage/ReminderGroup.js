import ListGroup from '../../components/cards/ListGroup';
import ListRow from '../../components/cards/ListRow';
import SwitchRow from '../../components/cards/SwitchRow';
import DateTimeRow from '../../components/inputs/DateTimeRow';
import {useAction} from '../../components/popups/useAction';
import {useAnnouncement} from '../../components/text/useAnnouncement';
import {useServices} from '../../data/AppContext';
import {useReminder} from '../../data/reminders/reminderHooks';
import {translate} from '../../logic/localization/translate';

export default function ReminderGroup({title}) {
  const {DateTimeInput, systemSettings} = useServices();
  const runAction = useAction();
  const reminder = useReminder();
  const deniedMessage = reminder.isPermissionDenied
    ? translate('reminder.denied')
    : undefined;
  useAnnouncement(deniedMessage);

  function saveChanges(changes) {
    return runAction(
      () => reminder.updateReminder(changes),
      translate('reminder.failed'),
    );
  }

  return (
    <ListGroup title={title}>
      <SwitchRow
        icon="notifications"
        label={translate('reminder.toggle')}
        description={deniedMessage}
        isOn={reminder.reminderEnabled}
        onChange={reminderEnabled => saveChanges({reminderEnabled})}
      />
      {reminder.isPermissionDenied && (
        <ListRow
          icon="open-in-new"
          label={translate('actions.openSettings')}
          onPress={systemSettings.openAppSettings}
        />
      )}
      {reminder.hasSchedulingFailed && (
        <ListRow
          isDestructive
          icon="error-outline"
          label={translate('actions.tryAgain')}
          description={translate('reminder.failed')}
          trailing={null}
          onPress={() => reminder.retryScheduling()}
        />
      )}
      {reminder.reminderEnabled && (
        <DateTimeRow
          Input={DateTimeInput}
          mode="time"
          label={translate('reminder.time')}
          value={reminder.reminderTime}
          uses24HourClock={systemSettings.uses24HourClock()}
          onChange={reminderTime => saveChanges({reminderTime})}
        />
      )}
    </ListGroup>
  );
}
