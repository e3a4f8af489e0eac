import PropTypes from 'prop-types';
import { Component } from 'react';
import ErrorView from './ErrorView';

/** Stands inside the store's provider, so a retry draws the screens anew and the lists stay as they are. */
export default class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    return this.state.hasFailed ? (
      <ErrorView onRetry={() => this.setState({ hasFailed: false })} />
    ) : (
      this.props.children
    );
  }
}

ErrorBoundary.propTypes = { children: PropTypes.node };
