import Button from '../../components/buttons/Button';
import EmptyState from '../../components/layout/EmptyState';
import PageScrollView from '../../components/layout/PageScrollView';
import {useAnnouncement} from '../../components/text/useAnnouncement';

/** Ends an import that wrote nothing. `action` holds the props of a Button. */
export default function ImportMessage({artwork, title, message, action}) {
  useAnnouncement(title);
  return (
    <PageScrollView>
      <EmptyState artwork={artwork} title={title} message={message}>
        <Button {...action} />
      </EmptyState>
    </PageScrollView>
  );
}
