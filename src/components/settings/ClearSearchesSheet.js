import { useServices } from '../../services/ServicesContext.js';
import { eraseSearches } from '../../services/localHistory.js';
import { useIsPro } from '../../stores/accountStore.js';
import { AppText } from '../common/AppText.js';
import { Sheet } from '../common/Sheet.js';

import { ErasureActions } from './ErasureActions.js';

async function clearSearches(services) {
  return (await eraseSearches(services)) ? null : "Couldn't clear your searches. Try again.";
}

export function ClearSearchesSheet({ isVisible, onClose }) {
  const services = useServices();
  const quotaWarning = useIsPro() ? '' : ' Running one again will use a free search.';
  return (
    <Sheet isVisible={isVisible} title="Clear recent searches?" onClose={onClose}>
      <AppText color="secondaryText">
        Your searches and their results are removed from this phone. Your courses stay.
        {quotaWarning}
      </AppText>
      <ErasureActions
        confirmLabel="Clear searches"
        successMessage="Recent searches cleared"
        eraseData={() => clearSearches(services)}
        onClose={onClose}
      />
    </Sheet>
  );
}
