import { Component } from 'react';

import { Button } from './Button.js';
import { Screen, ScreenScrollView } from './Screen.js';
import { StateCard } from './StateCard.js';

/** Catches a render error. "Start again" remounts the children, which resets navigation. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <ScreenScrollView isCentered>
          <StateCard
            drawing="error"
            title="Something went wrong"
            message="Your saved courses are safe."
          >
            <Button
              label="Start again"
              onPress={() => this.setState({ hasError: false })}
              isCompact
            />
          </StateCard>
        </ScreenScrollView>
      </Screen>
    );
  }
}
