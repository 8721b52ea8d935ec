import {translate} from '../../logic/localization/translate';
import Button from '../buttons/Button';
import IconTile from '../text/IconTile';
import {useAnnouncement} from '../text/useAnnouncement';
import EmptyState from './EmptyState';

/** What happened, and Try Again. `children` are further Buttons. */
export default function ErrorState({
  icon = 'error-outline',
  title,
  message,
  onRetry,
  children,
}) {
  useAnnouncement(title);
  return (
    <EmptyState
      artwork={<IconTile name={icon} size={64} />}
      title={title}
      message={message}>
      <Button label={translate('actions.tryAgain')} onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
