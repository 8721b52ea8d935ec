import {Component} from 'react';

import {translate} from '../../logic/localization/translate';
import ErrorScreen from './ErrorScreen';

// React offers error boundaries only as class components.
export default class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ErrorScreen
        title={translate('errors.screenTitle')}
        message={translate('errors.screenMessage')}
        onRetry={() => this.setState({hasError: false})}
        onBack={this.props.onBack}
      />
    );
  }
}
