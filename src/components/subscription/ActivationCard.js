import { Button } from '../common/Button.js';
import { StateCard } from '../common/StateCard.js';

/** The state after the store has charged and before the server has granted Pro. */
export function ActivationCard({ subscription }) {
  return (
    <StateCard
      drawing="error"
      title="Paid, but Pro isn't on yet"
      message="You don't need to buy again. We'll keep trying to confirm your purchase, even after you restart the app."
    >
      <Button
        label="Try again"
        onPress={subscription.retryActivation}
        isBusy={subscription.runningName === 'activation'}
        isCompact
      />
    </StateCard>
  );
}
