import {translate} from '../../logic/localization/translate';
import Button from '../buttons/Button';
import ErrorState from './ErrorState';
import Page from './Page';
import PageScrollView from './PageScrollView';

export default function ErrorScreen({title, message, onRetry, onBack}) {
  return (
    <Page>
      <PageScrollView>
        <ErrorState title={title} message={message} onRetry={onRetry}>
          {onBack && (
            <Button
              variant="soft"
              label={translate('errors.goBack')}
              onPress={onBack}
            />
          )}
        </ErrorState>
      </PageScrollView>
    </Page>
  );
}
